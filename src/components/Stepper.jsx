import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** Shows progress through `steps` (labels). `currentIndex === steps.length` means all are done. */
export function Stepper({ steps, currentIndex }) {
  const summary =
    currentIndex < steps.length
      ? `Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]}`
      : 'All steps done';
  return (
    <Row gap="none" align="flex-start" accessible role="img" aria-label={summary}>
      {steps.map((label, index) => (
        <Column key={label} gap="xs" isFlexible>
          <Row gap="none">
            <Connector isHidden={index === 0} isDone={index <= currentIndex} />
            <Marker isDone={index < currentIndex} isCurrent={index === currentIndex} />
            <Connector isHidden={index === steps.length - 1} isDone={index < currentIndex} />
          </Row>
          <AppText
            variant="badge"
            align="center"
            color={index === currentIndex ? 'primaryText' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

function Connector({ isHidden, isDone }) {
  return <View style={[styles.connector, isDone && styles.done, isHidden && styles.hidden]} />;
}

function Marker({ isDone, isCurrent }) {
  return (
    <View style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}>
      {isDone && <Icon name="check-bold" size={13} color="textInverse" />}
      {isCurrent && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.primary },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
});
