import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components/ui';
import { Count } from '@/components/ui/Count';
import { useLiveUnread } from '@/hooks/useChat';
import { makeStyles, radius, space, useIsDesktop } from '@/theme';
import type { Tab } from './tabs';
import { useAppMap } from './useNav';

/** Along the bottom of a phone, and down the side of a desktop. A switch renders only two tabs. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const unread = useLiveUnread();
  return (
    <View
      role="tablist"
      style={
        isDesktop
          ? [styles.side, { paddingTop: insets.top + space.md }]
          : [styles.bottom, { paddingBottom: insets.bottom }]
      }
    >
      {useAppMap().tabs.map((tab, index) => (
        <TabButton
          key={tab.screen}
          tab={tab}
          isSelected={index === state.index}
          isDesktop={isDesktop}
          count={tab.screen === 'Messages' ? unread : 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  isSelected: boolean;
  isDesktop: boolean;
  count: number;
}

const TabButton = memo(function TabButton({
  tab: { screen, label, icon, isLocked },
  isSelected,
  isDesktop,
  count,
  navigation,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={[label, isLocked && 'locked', count > 0 && `${count} unread`]
        .filter(Boolean)
        .join(', ')}
      onPress={() => isSelected || navigation.navigate(screen, undefined, { merge: true })}
      style={isDesktop ? [styles.row, isSelected && styles.selectedRow] : styles.column}
    >
      <View>
        <Icon name={icon} size={22} tone={tone} />
        <Count value={count} style={styles.count} />
      </View>
      {/* Five labels do not fit across a small phone at a larger size. */}
      <Text
        variant={isDesktop ? 'label' : 'caption'}
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={isDesktop ? undefined : 1}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colours, tones }) => ({
  bottom: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  column: { flex: 1, height: 63, alignItems: 'center', justifyContent: 'center', gap: 2 },
  side: {
    width: 220,
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colours.card,
    borderRightWidth: 1,
    borderColor: colours.border,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  selectedRow: { backgroundColor: tones.primary.tint },
  count: { top: -6, left: 13 },
}));
