import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../Layout';

const MIN_FIELD_WIDTH = 110;

/** Fields of equal width side by side. They stack when large text would not fit in them. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.map(children, field => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
