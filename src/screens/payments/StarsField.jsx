import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame, Icon, Row, Touchable } from '../../components';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { formatCount } from '../../utils/text';

const STAR_LABELS = ['Very poor', 'Poor', 'Okay', 'Good', 'Excellent'];

/** Holds a rating from 1 to 5, or 0 before the user chooses. */
export function StarsField({ name }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      hint={STAR_LABELS[field.value - 1] ?? 'Tap a star'}
      error={fieldState.error}
      focusRef={field.ref}
      style={styles.frame}
    >
      <Row role="radiogroup" aria-label="Rating" gap="xs">
        {STAR_LABELS.map((label, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={formatCount(index + 1, 'star')}
            aria-checked={field.value === index + 1}
            onPress={() => field.onChange(index + 1)}
            style={styles.star}
          >
            <Icon name={index < field.value ? 'star' : 'star-outline'} size={42} color="star" />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  star: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
