// The three bottom tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { ExamplesScreen } from '../screens/examples/ExamplesScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Projects: 'dashboard',
  Examples: 'school',
  Settings: 'settings',
};

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`app.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`app.tabs.${route.name}`),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'primary' : 'secondaryText'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Examples" component={ExamplesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
