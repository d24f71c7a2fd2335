import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/services/store';
import { currentToast } from '@/services/toast';
import { contentWidth, makeStyles, radius, space } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  done: { icon: 'check-circle', shownMs: 3500 },
  notice: { icon: 'bell', shownMs: 6000 },
  error: { icon: 'alert-circle', shownMs: 10_000 },
} as const;

// A sheet covers the whole app, so each has a host of its own and the newest host shows the toast.
const hosts = createStore<string[]>([]);

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const toast = useStore(currentToast);
  const isOnTop = useStore(hosts).at(-1) === id;
  const top = useSafeAreaInsets().top + space.sm;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);

  useEffect(() => {
    if (!toast || !isOnTop) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, looks[toast.kind ?? 'done'].shownMs);
    return () => clearTimeout(timer);
  }, [toast, isOnTop]);

  if (!toast || !isOnTop) return null;
  const { message, kind, action } = toast;
  const isError = kind === 'error';
  return (
    <View style={[styles.place, { top }]}>
      <Row gap="md" testID="toast" style={[styles.toast, isError && styles.error]}>
        <View style={styles.inert}>
          <Icon name={looks[kind ?? 'done'].icon} tone="onFill" />
        </View>
        <Text grow variant="label" tone="onFill" role="alert" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.control}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          >
            <Text weight="bold" tone="onFill">
              {action.label}
            </Text>
          </Touchable>
        )}
        {isError && (
          <Touchable aria-label="Dismiss" style={styles.control} onPress={dismiss}>
            <Icon name="x" tone="onFill" />
          </Touchable>
        )}
      </Row>
    </View>
  );
}

function dismiss(): void {
  currentToast.set(null);
}

const useStyles = makeStyles(({ colours, shadow }) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // A confirmation lets taps through to the header beneath it.
  toast: {
    width: '100%',
    maxWidth: contentWidth.normal,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.toast,
    boxShadow: shadow,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colours.dangerFill, pointerEvents: 'auto' },
  message: { paddingVertical: space.lg, pointerEvents: 'none' },
  inert: { pointerEvents: 'none' },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'auto',
  },
}));
