import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { PickerButton } from './PickerButton';

// The wheel shows the nearest allowed date for a value out of range, but reports no change.
function clampDate(date, minimumDate, maximumDate) {
  return new Date(Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity));
}

/** iOS provides only the wheel, so this component adds the sheet and its buttons. */
export function IosDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const [selectedDate, setSelectedDate] = useState(() =>
    clampDate(value, minimumDate, maximumDate),
  );
  const handleCancel = () => onCancel();

  return (
    <Modal transparent animationType="fade" onRequestClose={handleCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={handleCancel} />
        <View style={styles.sheet}>
          <View style={styles.toolbar}>
            <PickerButton label="Cancel" onPress={handleCancel} />
            <PickerButton label="Done" onPress={() => onConfirm(selectedDate)} />
          </View>
          <NativeDateTimePicker
            accessibilityLabel={`Choose a ${mode}`}
            display="spinner"
            themeVariant="light"
            mode={mode}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    alignItems: 'center',
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
});
