import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadCounts } from '../api/unreadCounts';
import { useActiveRole } from '../auth/SessionContext';
import { CountBadge, Icon } from '../components';
import { colors, radii, typography } from '../theme';
import { tabComponents } from './areaRoutes';
import { HomeHeader, TabHeader } from './headers';
import { RouteFrame } from './RouteFrame';
import { TAB_NAMES_BY_ROLE, TABS } from './tabs';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const { activeRole } = useActiveRole();
  const { data: unreadCounts } = useUnreadCounts();
  const insets = useSafeAreaInsets();
  const badgeCounts = { MessagesTab: unreadCounts?.message_count };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarIconStyle: styles.icon,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_NAMES_BY_ROLE[activeRole].map((name, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={tabComponents[name]}
          options={buildTabOptions(TABS[name], badgeCounts[name])}
          layout={index === 0 ? renderHomeFrame : renderTabFrame}
        />
      ))}
    </Tab.Navigator>
  );
}

function buildTabOptions({ title, icon }, badgeCount) {
  return {
    title,
    tabBarAccessibilityLabel: badgeCount ? `${title}, ${badgeCount} unread` : title,
    tabBarIcon: ({ focused }) => (
      <TabIcon icon={icon} isFocused={focused} badgeCount={badgeCount} />
    ),
  };
}

function TabIcon({ icon, isFocused, badgeCount }) {
  return (
    <View style={[styles.icon, isFocused && styles.focusedIcon]}>
      <Icon
        name={isFocused ? icon : `${icon}-outline`}
        size={23}
        color={isFocused ? 'primary' : 'textSecondary'}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </View>
  );
}

function renderHomeFrame(props) {
  return <RouteFrame Header={HomeHeader} hasTabBar {...props} />;
}

function renderTabFrame(props) {
  return <RouteFrame Header={TabHeader} hasTabBar {...props} />;
}

const styles = StyleSheet.create({
  label: { ...typography.badge, fontFamily: 'System', marginTop: 2 },
  icon: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // Anchored by its left edge, so that a longer count grows away from the icon.
  badge: { position: 'absolute', top: -3, left: 31 },
  focusedIcon: { backgroundColor: colors.primaryTint },
});
