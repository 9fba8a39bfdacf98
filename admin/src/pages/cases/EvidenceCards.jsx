import { formatDateTime } from '../../../../src/utils/dates';
import { formatQuantity } from '../../../../src/utils/quantity';
import { joinParts } from '../../../../src/utils/text';
import { useCaseMessages } from '../../api/cases';
import { PhotoList } from '../../components/Details';
import { Card } from '../../components/Page';
import { QueryView } from '../../components/StateViews';
import { createAmountColumn, NextPageButton, Table } from '../../components/Table';
import { REF_TYPES } from '../statuses';

const ITEM_COLUMNS = [
  { header: 'Item', renderCell: item => item.desc },
  { header: 'Type', renderCell: item => (item.type === 'labour' ? 'Labour' : 'Material') },
  { header: 'Qty', className: 'numeric', renderCell: item => formatQuantity(item.qty) },
  createAmountColumn('Price', item => item.unit_kobo),
  createAmountColumn('Total', item => item.total_kobo),
];

export function DisputeCard({ dispute }) {
  const { clientLabel, professionalLabel } = REF_TYPES[dispute.escrow.ref_type];
  const sideLabels = { client: clientLabel, professional: professionalLabel };

  return (
    <Card title="Statements and evidence">
      <ol className="entry-list">
        <Entry
          title={`Raised by ${dispute.raised_by?.name ?? 'an admin'}`}
          author={sideLabels[dispute.raised_by_side]}
          at={dispute.created_at}
          text={dispute.reason}
          photos={dispute.evidence}
        />
        {dispute.statements.map(statement => (
          <Entry
            key={statement.id}
            title={statement.author.name}
            author={sideLabels[statement.side]}
            at={statement.created_at}
            text={statement.text}
            photos={statement.evidence}
          />
        ))}
      </ol>
      {dispute.statements.length === 0 && <p className="muted">Nobody has responded.</p>}
    </Card>
  );
}

export function ScopeCard({ escrowCase }) {
  return (
    <Card title="What was paid for" isFlush>
      <div className="card-body">
        <p className="user-text">{escrowCase.description}</p>
        <PhotoList label="Photo" photos={escrowCase.photos} />
      </div>
      <Table
        label="Quote"
        columns={ITEM_COLUMNS}
        rows={escrowCase.items}
        getKey={(_item, index) => index}
      />
    </Card>
  );
}

export function TimelineCard({ events }) {
  return (
    <Card title="Timeline">
      <ol className="entry-list">
        {events.map((event, index) => (
          <Entry
            key={index}
            title={event.title}
            author={event.actor_name}
            at={event.at}
            text={event.note}
            photos={event.photo && [event.photo]}
          />
        ))}
      </ol>
    </Card>
  );
}

export function ChatCard({ escrowId }) {
  const query = useCaseMessages(escrowId);

  return (
    <Card title="Chat">
      <NextPageButton query={query} label="Show earlier messages" />
      <QueryView query={query}>
        {messages =>
          messages.length === 0 ? (
            <p className="muted">They have sent no messages.</p>
          ) : (
            <ol className="entry-list">
              {messages.toReversed().map(message => (
                <Entry
                  key={message.id}
                  title={message.sender_name}
                  at={message.at}
                  text={message.body}
                  photos={message.image && [message.image]}
                />
              ))}
            </ol>
          )
        }
      </QueryView>
    </Card>
  );
}

function Entry({ title, author, at, text, photos = [] }) {
  return (
    <li>
      <p className="entry-heading">
        <strong>{title}</strong>
        <small>{joinParts(author, formatDateTime(at))}</small>
      </p>
      {text && <p className="user-text">{text}</p>}
      <PhotoList label={`${title}, photo`} photos={photos} />
    </li>
  );
}
