import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Card,
  DetailRow,
  FieldRow,
  IconButton,
  QuantityField,
  Row,
  SegmentedField,
  TextField,
} from '../../components';
import { calculateLinesTotal, LINE_TYPE_LABELS } from './lineItems';

const TYPE_OPTIONS = Object.entries(LINE_TYPE_LABELS).map(([value, label]) => ({ value, label }));

const PLACEHOLDERS = { labour: 'The work you will do', material: 'The part or material' };

export const LineItemRow = memo(function LineItemRow({ index, isRemovable, onRemove }) {
  const name = `items.${index}`;
  const lineNumber = index + 1;
  const line = useWatch({ name });
  return (
    <Card>
      <Row gap="xs">
        <SegmentedField name={`${name}.type`} options={TYPE_OPTIONS} isFlexible />
        {isRemovable && (
          <IconButton
            icon="trash-can-outline"
            label={`Remove line ${lineNumber}`}
            variant="plain"
            color="danger"
            onPress={() => onRemove(index)}
          />
        )}
      </Row>
      <TextField
        name={`${name}.desc`}
        label="Description"
        aria-label={`Description, line ${lineNumber}`}
        placeholder={PLACEHOLDERS[line.type]}
        nextName={`${name}.qty`}
      />
      <FieldRow>
        <QuantityField
          name={`${name}.qty`}
          label="Quantity"
          aria-label={`Quantity, line ${lineNumber}`}
          nextName={`${name}.unit_kobo`}
        />
        <AmountField
          name={`${name}.unit_kobo`}
          label="Unit price"
          aria-label={`Unit price, line ${lineNumber}`}
        />
      </FieldRow>
      <DetailRow label={`Line ${lineNumber} total`} amountKobo={calculateLinesTotal([line])} />
    </Card>
  );
});
