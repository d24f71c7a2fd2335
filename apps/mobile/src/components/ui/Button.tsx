import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { OFFLINE_MESSAGE } from '@/services/api/errors';
import { makeStyles, radius, space, useIsTextLarge } from '@/theme';
import { Count } from './Count';
import { Icon, type IconName } from './Icon';
import { Text, useInk, type Ink } from './Text';
import { Touchable } from './Touchable';

const inks = {
  primary: 'onFill',
  success: 'onFill',
  danger: 'onFill',
  secondary: 'heading',
  tinted: 'primary',
  dangerTinted: 'danger',
  link: 'primary',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** `Claiming…` */
  busyLabel?: string;
  /** Disables the button, and says why, while the app is offline. */
  needsNetwork?: boolean;
  /** Tells apart buttons with one label: `Approve Sam Okafor`. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  disabled,
  busy,
  busyLabel = label,
  needsNetwork,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isOffline = !useOnline() && !!needsNetwork;
  const isOff = disabled || isOffline;
  const ink = isOff ? 'neutral' : inks[variant];
  const spinnerColour = useInk(ink);
  const hasRoomForIcon = !useIsTextLarge() && !busy;
  return (
    <Touchable
      onPress={onPress}
      disabled={isOff || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        isOff && variant !== 'link' && styles.off,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={spinnerColour} />}
      {icon && hasRoomForIcon && <Icon name={icon} size={small ? 16 : 18} tone={ink} />}
      <View style={styles.wording}>
        <Text variant={small ? 'label' : 'title'} weight="semibold" tone={ink} align="center">
          {busy ? busyLabel : label}
        </Text>
        {isOffline && (
          <Text variant="caption" tone={ink} align="center">
            {OFFLINE_MESSAGE}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  disabled?: boolean;
  /** A number on the icon, when above zero. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'heading',
  count = 0,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.icon, props.disabled && styles.faded]}>
      <Icon name={icon} size={22} tone={tone} />
      <Count value={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { minHeight: 44, paddingHorizontal: space.md, borderRadius: radius.small },
  wording: { flexShrink: 1 },
  primary: { backgroundColor: colours.primaryFill },
  success: { backgroundColor: colours.successFill },
  danger: { backgroundColor: colours.dangerFill },
  secondary: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.outline },
  tinted: { backgroundColor: tones.primary.tint },
  dangerTinted: { backgroundColor: tones.danger.tint },
  link: { minHeight: 44, paddingHorizontal: space.xs },
  off: { backgroundColor: colours.inset, borderWidth: 0 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  faded: { opacity: 0.35 },
  count: { top: 2, left: 24 },
}));
