import { useNavigation } from '@react-navigation/native';

import { Button, Card, Row, Thumbnail } from '../../components';
import { UNFINISHED_STATUS } from './describeDraft';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftSummary } from './DraftSummary';

/** @param {{ draft: import('../../storage/formDrafts').FormDraft }} props */
export function FormDraftCard({ draft, onDiscard }) {
  const navigation = useNavigation();
  const { label, subject, route } = draft.listing;
  return (
    <Card>
      <DraftSummary
        thumbnail={<Thumbnail icon="file-edit-outline" />}
        title={subject || label}
        caption={subject && label}
        status={UNFINISHED_STATUS}
        savedAt={draft.savedAt}
      />
      <Row>
        <Button
          label="Continue"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => navigation.navigate(route.name, route.params)}
        />
        <DiscardDraftButton onDiscard={onDiscard} />
      </Row>
    </Card>
  );
}
