/** The bottom tabs. Green exists only in an eligible region. */

import Ionicons from '@react-native-vector-icons/ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { typography } from '../design-system/typography';
import { isVirtualGreenRegion } from '../domain/region';
import useSettings from '../hooks/useSettings';
import GreenStackNavigator from './GreenStackNavigator';
import PracticeStackNavigator from './PracticeStackNavigator';
import ProfileStackNavigator from './ProfileStackNavigator';
import ProgressStackNavigator from './ProgressStackNavigator';
import TempoStackNavigator from './TempoStackNavigator';

const TAB_BAR_HEIGHT = 54;

// A tab with an action bar shares one surface with it, so no rule separates the two.
const TABS = [
  { name: 'Practice', icon: 'scan-circle', component: PracticeStackNavigator, hasActionBar: true },
  { name: 'Green', icon: 'golf', component: GreenStackNavigator, hasActionBar: true },
  { name: 'Progress', icon: 'stats-chart', component: ProgressStackNavigator },
  { name: 'Tempo', icon: 'timer', component: TempoStackNavigator, hasActionBar: true },
  { name: 'Profile', icon: 'person', component: ProfileStackNavigator },
];

const Tab = createBottomTabNavigator();

function renderTabIcon(icon, { focused, color }) {
  return <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={25} color={color} />;
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasGreen = useSettings(settings => isVirtualGreenRegion(settings.region));
  const tabs = TABS.filter(tab => tab.name !== 'Green' || hasGreen);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.axis, fontFamily: 'System' },
      }}
    >
      {tabs.map(({ name, icon, component, hasActionBar }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: iconProps => renderTabIcon(icon, iconProps),
            tabBarStyle: {
              height: TAB_BAR_HEIGHT + insets.bottom,
              elevation: 0,
              borderTopWidth: 1,
              borderColor: hasActionBar ? colors.surface : colors.border,
            },
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
