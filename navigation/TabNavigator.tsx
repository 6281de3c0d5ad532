import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../components/controls/Icon';
import { useRegisterBottomBar } from '../components/layout/bottomBarPresence';
import { useAppSelector } from '../hooks/useStore';
import { NewAlbumsScreen } from '../screens/albums/NewAlbumsScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FestivalsScreen } from '../screens/festivalList/FestivalsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { YouScreen } from '../screens/member/YouScreen';
import { selectUnseenAlbumIds } from '../store/albums/albumSelectors';
import { TEXT_VARIANTS } from '../theme/metrics';
import type { TabParams } from './routeParams';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Calendar: 'calendar-blank',
  Festivals: 'tent',
  Albums: 'album',
  You: 'account-circle',
};

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const unseenAlbumCount = useAppSelector(state => selectUnseenAlbumIds(state).length);
  useRegisterBottomBar();
  const labelStyle = {
    fontFamily: TEXT_VARIANTS.badge.fontFamily,
    fontWeight: 'normal',
    fontSize: 11,
  } as const;

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} color={focused ? 'accent' : 'textSecondary'} />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...labelStyle, lineHeight: 14 },
        tabBarBadgeStyle: {
          ...labelStyle,
          end: -12,
          color: colors.onAccent,
          backgroundColor: colors.accent,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Festivals" component={FestivalsScreen} />
      <Tabs.Screen
        name="Albums"
        component={NewAlbumsScreen}
        options={{ tabBarBadge: unseenAlbumCount || undefined }}
      />
      <Tabs.Screen name="You" component={YouScreen} />
    </Tabs.Navigator>
  );
}
