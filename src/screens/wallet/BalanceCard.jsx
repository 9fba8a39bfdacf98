import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Amount, AppText, Column, Row } from '../../components';
import { colors, radii, spacing } from '../../theme';

export function BalanceCard({ wallet }) {
  const figures = [
    { label: 'In escrow for you', kobo: wallet.incoming_escrow_kobo },
    { label: 'Total earned', kobo: wallet.earned_kobo },
    { label: 'You paid into escrow', kobo: wallet.outgoing_escrow_kobo },
    { label: 'Going to your bank', kobo: wallet.pending_withdrawal_kobo },
  ].filter(figure => figure.kobo > 0);

  return (
    <Column style={styles.card}>
      <GradientBackground />
      <Figure label="Available balance" kobo={wallet.balance_kobo} variant="display" />
      {figures.length > 0 && (
        <Row gap="md" align="flex-start" isWrapping style={styles.figures}>
          {figures.map(figure => (
            <Figure key={figure.label} {...figure} style={styles.figure} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function Figure({ label, kobo, variant, style }) {
  return (
    <Column gap="none" accessible style={style}>
      <AppText variant="caption" color="escrowTint">
        {label}
      </AppText>
      <Amount kobo={kobo} variant={variant} color="textInverse" />
    </Column>
  );
}

function GradientBackground() {
  const gradientId = useId();
  return (
    <Column aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.escrow} />
            <Stop offset="1" stopColor={colors.escrowDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Circle cx="94%" cy="4" r="76" fill={colors.surface} fillOpacity={0.06} />
        <Circle cx="94%" cy="4" r="44" fill={colors.surface} fillOpacity={0.06} />
      </Svg>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.escrow,
  },
  figures: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.highlight },
  figure: { flexGrow: 1, minWidth: '45%' },
});
