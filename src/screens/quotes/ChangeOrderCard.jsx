import { Amount, AppText, Card, Divider, PhotoStrip, Row, StatusPill } from '../../components';
import { LineItemList } from './LineItemList';
import { OfferDecisions } from './OfferActions';
import { OfferNotices } from './OfferNotices';
import { describeOfferStatus } from './offerStatus';

/** A whole change order. The screen around it holds the button that pays it. */
export function ChangeOrderCard({ changeOrder, job }) {
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Amount kobo={changeOrder.total_kobo} variant="title" />
        <StatusPill {...describeOfferStatus(changeOrder)} />
      </Row>
      <OfferNotices offer={changeOrder} job={job} />
      <AppText>{changeOrder.reason}</AppText>
      {changeOrder.photo && <PhotoStrip photos={[changeOrder.photo]} />}
      <Divider />
      <LineItemList offer={changeOrder} />
      <OfferDecisions kind="change_order" offer={changeOrder} job={job} />
    </Card>
  );
}
