import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { SavedSchedule } from '@/components/attendance/SavedSchedule';
import { InboxButton } from '@/components/notices/InboxButton';
import { EmptyState, Screen } from '@/components/ui';
import { usePush } from '@/hooks/usePush';
import { useIsDesktop } from '@/theme';
import { coverable } from './covering';
import { LazyScreen } from './LazyScreen';
import type { ScreenDefinition } from './screen';
import { ScreenHost } from './ScreenHost';
import { TabBar } from './TabBar';
import { useAppMap } from './useNav';

const Tabs = createBottomTabNavigator();
const inboxButton = <InboxButton />;

export function TabNavigator(): ReactNode {
  const { tabs, screens } = useAppMap();
  const tabBarPosition = useIsDesktop() ? 'left' : 'bottom';
  usePush();
  const hasSchedule = tabs.some(({ screen, isLocked }) => screen === 'Schedule' && !isLocked);
  return (
    <Tabs.Navigator
      layout={({ children }) => (
        <>
          {children}
          {hasSchedule && <SavedSchedule />}
        </>
      )}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={coverable}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabs.map(({ screen, label, isLocked }) => (
        <Tabs.Screen key={screen} name={screen}>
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
