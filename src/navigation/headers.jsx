import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadCounts } from '../api/unreadCounts';
import { useActiveRole, useCurrentUser } from '../auth/SessionContext';
import { AppText, Column, IconButton, Row, SegmentedControl, Wordmark } from '../components';
import { colors, spacing } from '../theme';
import { ROLES } from '../utils/roles';

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The header of each role's first tab. */
export function HomeHeader({ right }) {
  const { roles } = useCurrentUser();
  const { activeRole, setActiveRole } = useActiveRole();
  const roleSwitcher = roles.length > 1 && (
    <View style={styles.roleSwitcher}>
      <SegmentedControl
        label="Use Ulofix as"
        options={roles.map(role => ({ value: role, label: ROLES[role].label }))}
        value={activeRole}
        onChange={setActiveRole}
      />
    </View>
  );
  return (
    <HeaderBar right={right} hasBell below={roleSwitcher}>
      <Wordmark />
    </HeaderBar>
  );
}

export function TabHeader({ title, right }) {
  return (
    <HeaderBar right={right} hasBell>
      <AppText role="heading" variant="title" {...HEADER_TEXT_PROPS}>
        {title}
      </AppText>
    </HeaderBar>
  );
}

export function StackHeader({ title, subtitle, right }) {
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousRoute = useNavigationState(state => state.routes[0].key !== route.key);
  // At a large font size the action beside the title grows too, and one line is too short.
  const titleLineCount = useWindowDimensions().fontScale > 1 ? 2 : 1;
  const backButton = hasPreviousRoute && (
    <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} style={styles.back} />
  );
  return (
    <HeaderBar left={backButton} right={right}>
      <AppText
        role="heading"
        variant="heading"
        {...HEADER_TEXT_PROPS}
        numberOfLines={titleLineCount}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" {...HEADER_TEXT_PROPS}>
          {subtitle}
        </AppText>
      )}
    </HeaderBar>
  );
}

function HeaderBar({ left, right, hasBell, below, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="none" style={styles.bar}>
        {left}
        <Column gap="none" isFlexible style={styles.title}>
          {children}
        </Column>
        {right}
        {hasBell && <NotificationsButton />}
      </Row>
      {below}
    </View>
  );
}

function NotificationsButton() {
  const navigation = useNavigation();
  const { data: unreadCounts } = useUnreadCounts();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      badgeCount={unreadCounts?.notification_count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { minHeight: 56, paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { paddingRight: spacing.sm },
  back: { marginLeft: -spacing.xs, marginRight: spacing.sm },
  roleSwitcher: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
