import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '@/contexts/ScreenContext';
import { useOnline } from '@/hooks/useOnline';
import { OFFLINE_MESSAGE } from '@/services/api/errors';
import { contentWidth, makeStyles, space } from '@/theme';
import { IconButton } from './Button';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** One `IconButton` or small `Button`. */
  action?: ReactNode;
  /** Stays under the title: a search box, chips or segments. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** Uses more of a desktop's width. */
  wide?: boolean;
  /** For a screen that draws its own heading. */
  hideHeader?: boolean;
  children?: ReactNode;
}

export function columnOf(wide?: boolean): ViewStyle {
  return {
    width: '100%',
    maxWidth: contentWidth[wide ? 'wide' : 'normal'],
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  };
}

/** The room to leave for the home bar. On a tab, the tab bar has left it already. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(ScreenContext).isRoot ? 0 : bottom;
}

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const client = useQueryClient();
  const isOnline = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing: refreshing && isOnline,
    onRefresh() {
      setRefreshing(true);
      void client.invalidateQueries().finally(() => setRefreshing(false));
    },
  };
}

/** The header, offline banner and footer, around a body that does its own scrolling. */
export function ScreenFrame({
  title,
  subtitle,
  action,
  toolbar,
  footer,
  wide,
  hideHeader,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isRoot, headerEnd } = use(ScreenContext);
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const column = columnOf(wide);

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <View style={[!hideHeader && styles.header, { paddingTop }]}>
        {!hideHeader && (
          <Stack gap="sm" style={[column, isRoot ? styles.large : styles.compact]}>
            <Row gap="xs">
              {!isRoot && (
                <View style={styles.back}>
                  <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
                </View>
              )}
              <Stack grow gap="none">
                <Text variant={isRoot ? 'largeTitle' : 'header'} role="heading" numberOfLines={2}>
                  {title}
                </Text>
                {!!subtitle && <Text tone="secondary">{subtitle}</Text>}
              </Stack>
              {action}
              {headerEnd}
            </Row>
            {toolbar}
          </Stack>
        )}
      </View>
      <OfflineBanner />
      <View style={styles.body}>
        <Deferred>
          <PageTitle title={title} />
          {children}
        </Deferred>
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Stack gap="sm" style={[column, styles.footerContent]}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Names the browser's tab. It renders the navigator again, so it waits with the body. */
function PageTitle({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}

function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="alert" testID="offline-banner" style={styles.offline}>
      <Icon name="wifi-off" size={16} tone="warning" />
      <Text variant="label" tone="warning">
        {OFFLINE_MESSAGE}. Showing what was last saved.
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  header: { backgroundColor: colours.card, borderBottomWidth: 1, borderColor: colours.border },
  large: { paddingTop: space.lg, paddingBottom: space.md },
  compact: { paddingVertical: space.sm },
  back: { marginLeft: -space.md },
  body: { flex: 1 },
  footer: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.border },
  footerContent: { paddingVertical: space.md },
  offline: { justifyContent: 'center', padding: space.sm, backgroundColor: tones.warning.tint },
}));
