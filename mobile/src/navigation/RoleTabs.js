import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/display/Icon';
import { useUnreadAlertCount } from '../hooks/useAlerts';
import IncomingAlertBanner from '../screens/alerts/IncomingAlertBanner';
import { useAlertNavigation } from '../screens/alerts/useAlertNavigation';
import { colors, fontFamilies } from '../styles/tokens';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator();

function getBadgeOptions(unreadCount) {
  if (unreadCount === 0) return null;
  return {
    tabBarAccessibilityLabel: `Alerts tab, ${unreadCount} unread`,
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarBadgeStyle: styles.badge,
  };
}

/** The tab bar of a role. `tabs` is a list of `{ name, icon, component }`. */
export default function RoleTabs({ tabs }) {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadAlertCount();
  useAlertNavigation();

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.foregroundSubtle,
          // The bar has a fixed height, and five labels fill a small phone's width.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        }}
      >
        {tabs.map(({ name, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: `${name} tab`,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
              ),
              ...(name === 'Alerts' && getBadgeOptions(unreadCount)),
            }}
          />
        ))}
      </Tab.Navigator>
      <IncomingAlertBanner />
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 2, borderTopWidth: 1 },
  label: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
  // Android selects a bundled font by family name alone, so the theme's weight is reset.
  badge: {
    end: -9,
    fontFamily: fontFamilies.bold,
    fontWeight: 'normal',
    fontSize: 11,
    color: colors.onAccent,
  },
});
