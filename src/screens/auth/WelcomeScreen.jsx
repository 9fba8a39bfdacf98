import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '../../auth/SessionContext';
import { AppText, Button, Column, IconTile, Notice, Row, Wordmark } from '../../components';
import { colors, spacing } from '../../theme';
import { useResumeStoredRoute } from './resumableRoute';
import { WelcomeIllustration } from './WelcomeIllustration';

const BENEFITS = [
  { icon: 'check-decagram', tone: 'success', text: 'Verified artisans and suppliers near you' },
  { icon: 'scale-balance', tone: 'primary', text: 'Itemised quotes you can compare' },
  { icon: 'shield-lock', tone: 'escrow', text: 'Payment held until the work is done' },
];

export function WelcomeScreen({ navigation }) {
  const { hasExpired } = useSession();
  useResumeStoredRoute();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark />
        <WelcomeIllustration />
        <AppText variant="display">{'Repairs done.\nMoney safe.'}</AppText>
        {hasExpired ? (
          <Notice
            title="You have been signed out"
            message="Sign in again to continue. Your drafts are still on this phone."
          />
        ) : (
          <Column gap="sm">
            {BENEFITS.map(({ icon, tone, text }) => (
              <Row key={icon} gap="md">
                <IconTile icon={icon} tone={tone} size={32} />
                <AppText isFlexible>{text}</AppText>
              </Row>
            ))}
          </Column>
        )}
        <Column gap="sm" style={styles.actions}>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  actions: { marginTop: spacing.xs },
});
