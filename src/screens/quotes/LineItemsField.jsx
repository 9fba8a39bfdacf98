import { useFieldArray } from 'react-hook-form';

import { AppText, Button, Column, Row } from '../../components';
import { LineItemRow } from './LineItemRow';
import { createEmptyLine, LINE_TYPE_LABELS, MAX_LINE_COUNT } from './lineItems';

/** Edits the form's `items`. It watches no value, so typing re-renders only the row concerned. */
export function LineItemsField() {
  const { fields, append, remove } = useFieldArray({ name: 'items' });
  const appendLine = type =>
    append(createEmptyLine(type), { focusName: `items.${fields.length}.desc` });
  return (
    <Column>
      {fields.map((field, index) => (
        <LineItemRow
          key={field.id}
          index={index}
          isRemovable={fields.length > 1}
          onRemove={remove}
        />
      ))}
      {fields.length < MAX_LINE_COUNT ? (
        <Row>
          {Object.keys(LINE_TYPE_LABELS).map(type => (
            <Button
              key={type}
              label={`Add ${type}`}
              icon="plus"
              variant="secondary"
              isCompact
              isFlexible
              onPress={() => appendLine(type)}
            />
          ))}
        </Row>
      ) : (
        <AppText variant="caption">You can add up to {MAX_LINE_COUNT} lines.</AppText>
      )}
    </Column>
  );
}
