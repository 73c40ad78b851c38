import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import type { IconName } from '../constants/icons';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { FontFamily, TEXT_STYLES } from '../constants/typography';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import { useTheme } from '../hooks/useTheme';
import { countFindings } from '../mesh/diagnosis/Findings';
import { BatteriesScreen } from '../screens/BatteriesScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { FaultsScreen } from '../screens/FaultsScreen';
import { GraphScreen } from '../screens/GraphScreen';
import type { HomeRoutes } from './routes';

const Tabs = createBottomTabNavigator<HomeRoutes>();

const TAB_ICONS: Record<keyof HomeRoutes, IconName> = {
  Graph: 'graph-outline',
  Devices: 'format-list-bulleted',
  Batteries: 'battery-70',
  Faults: 'alert-outline',
};

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function HomeTabs(): ReactElement {
  const { colors, tones } = useTheme();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const { analysis } = useScanAnalysis();
  const findingCount = analysis ? countFindings(analysis.findings) : 0;
  const badgeOptions = {
    tabBarBadge: formatBadge(findingCount),
    tabBarBadgeStyle: {
      top: -4,
      end: -10,
      fontFamily: FontFamily.semiBold,
      fontSize: 11,
      color: colors.surface,
      backgroundColor: tones.error.text,
    },
    tabBarAccessibilityLabel: `Faults, ${findingCount} to check`,
  };
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={color} size={24} />,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: TEXT_STYLES.caption,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height, paddingTop: 2 },
      })}
    >
      <Tabs.Screen name="Graph" component={GraphScreen} />
      <Tabs.Screen name="Devices" component={DevicesScreen} />
      <Tabs.Screen name="Batteries" component={BatteriesScreen} />
      <Tabs.Screen
        name="Faults"
        component={FaultsScreen}
        options={findingCount > 0 ? badgeOptions : undefined}
      />
    </Tabs.Navigator>
  );
}
