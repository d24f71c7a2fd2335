import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxButton } from '@/components/notices/InboxButton';
import { EmptyState, Icon, Screen } from '@/components/ui';
import { useLiveUnread } from '@/hooks/useChat';
import { usePush } from '@/hooks/usePush';
import { space, useIsDesktop, useTheme, weights } from '@/theme';
import type { ScreenDefinition } from './screen';
import { LazyScreen, ScreenHost } from './ScreenHost';
import { useAppMap } from './useNav';

const Tabs = createBottomTabNavigator();
const inboxButton = <InboxButton />;

export function TabNavigator(): ReactNode {
  const { tabs, screens } = useAppMap();
  const { colours, tones } = useTheme();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  usePush();
  const unread = useLiveUnread();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: tones.primary.text,
        tabBarInactiveTintColor: colours.secondary,
        ...(isDesktop
          ? {
              tabBarPosition: 'left',
              tabBarActiveBackgroundColor: tones.primary.tint,
              tabBarStyle: { minWidth: 220, width: 220 },
              tabBarLabelStyle: { ...weights.medium, fontSize: 15 },
            }
          : {
              tabBarLabelPosition: 'below-icon',
              tabBarStyle: { height: 64 + bottom, paddingTop: space.xs },
              tabBarItemStyle: { marginHorizontal: -space.xs },
              tabBarLabelStyle: { ...weights.medium, fontSize: 12, lineHeight: 16 },
            }),
      }}
    >
      {tabs.map(({ screen, label, icon, isLocked }) => (
        <Tabs.Screen
          key={screen}
          name={screen}
          options={{
            tabBarLabel: label,
            tabBarAccessibilityLabel: isLocked ? `${label}, locked` : label,
            tabBarBadge: screen === 'Messages' && unread > 0 ? unread : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'primary' : 'secondary'} />
            ),
          }}
        >
          {({ route }) => (
            <ScreenHost isRoot headerEnd={inboxButton}>
              {isLocked ? (
                <LockedTab title={label} />
              ) : (
                <LazyScreen
                  definition={screens[screen] as ScreenDefinition}
                  params={route.params}
                />
              )}
            </ScreenHost>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function LockedTab({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock"
        title="Locked until you are Active"
        hint="The first tab shows where you are, and what happens next."
      />
    </Screen>
  );
}
