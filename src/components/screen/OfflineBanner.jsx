import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { IconLabel } from '../Icon';
import { Row } from '../Layout';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Row justify="center" aria-live="polite" style={styles.banner}>
      <IconLabel icon="cloud-off-outline" label="No internet connection" color="textInverse" />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 6, backgroundColor: colors.text },
});
