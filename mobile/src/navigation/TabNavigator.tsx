import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ScanLine from "lucide-react-native/icons/scan-line";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemedText } from "@/components/ui";
import { useUnreadCount } from "@/hooks/use-notifications";
import { useWaitingWorkCount } from "@/hooks/use-waiting-work-count";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { MyItemsScreen } from "@/screens/MyItemsScreen";
import { NotificationsScreen } from "@/screens/NotificationsScreen";
import { ProfileScreen } from "@/screens/ProfileScreen";
import { ReportScreen } from "@/screens/ReportScreen";
import { colors, sizes, textStyles } from "@/theme";

import type { TabParamList } from "./types";
import { useOpenPendingLink } from "./use-app-links";

const Tab = createBottomTabNavigator<TabParamList>();

// `flex` follows the length of the label, so that all five fit at 320 points.
const TABS: Record<keyof TabParamList, { icon: LucideIcon; flex: number; testID: string }> = {
  Report: { icon: ScanLine, flex: 1, testID: "tab-report" },
  MyItems: { icon: ClipboardList, flex: 1.05, testID: "tab-my-items" },
  Dashboard: { icon: ChartColumn, flex: 1.15, testID: "tab-dashboard" },
  Notifications: { icon: Bell, flex: 1.3, testID: "tab-notifications" },
  Profile: { icon: UserRound, flex: 0.95, testID: "tab-profile" },
};

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

function buildTabOptions(name: keyof TabParamList, label: string): BottomTabNavigationOptions {
  const { icon: Icon, flex, testID } = TABS[name];
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarButtonTestID: testID,
    tabBarItemStyle: { flex },
    tabBarIcon: ({ color }) => (
      <Icon size={sizes.iconLarge} strokeWidth={sizes.iconStroke} color={color} />
    ),
    // iOS shows an enlarged label on a long press; five scaled labels would not fit.
    tabBarLabel: ({ focused }) => (
      <ThemedText
        variant={focused ? "badge" : "metadata"}
        color={focused ? "primary700" : "textMuted"}
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    ),
  };
}

function buildBadgeOptions(count: number, label: string): BottomTabNavigationOptions {
  if (count === 0) return {};
  const isCapped = count > MAX_BADGE_COUNT;
  return {
    tabBarBadge: isCapped ? `${MAX_BADGE_COUNT}+` : count,
    tabBarBadgeStyle: [styles.badge, isCapped && styles.cappedBadge],
    tabBarAccessibilityLabel: label,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const workCount = useWaitingWorkCount();
  useOpenPendingLink();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: colors.primary700,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        ...buildTabOptions(route.name, t(`tabs.${route.name}`)),
      })}
    >
      <Tab.Screen name="Report" component={ReportScreen} />
      <Tab.Screen
        name="MyItems"
        component={MyItemsScreen}
        options={buildBadgeOptions(workCount, t("waitingItems", { count: workCount }))}
      />
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={buildBadgeOptions(unreadCount, t("unreadNotifications", { count: unreadCount }))}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1, elevation: 0, overflow: "hidden" },
  // Wider than the button, so that "Notifications" is not truncated at 320 points.
  label: { width: 84, maxWidth: 84, letterSpacing: -0.3 },
  badge: {
    top: -4,
    start: 17,
    end: "auto",
    fontSize: textStyles.badge.fontSize,
    fontWeight: textStyles.badge.fontWeight,
  },
  // A badge is otherwise no wider than its icon, which truncates "99+".
  cappedBadge: { width: 36, maxWidth: 36 },
});
