import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  atTextScale,
  makeStyles,
  MAX_TEXT_SCALE,
  radius,
  space,
  useTextScale,
  useTheme,
  weights,
} from '@/theme';
import { Icon, IconButton, Text, Touchable, type IconName } from '../ui';
import { InSheetContext } from '../ui/Sheet';
import { SheetTextInput } from '../ui/SheetSurface';

const MULTILINE_HEIGHT = 92;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Read out by screen readers. */
  label: string;
  icon?: IconName;
  prefix?: string;
  /** A unit, or an `IconButton`. */
  end?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  prefix,
  end,
  invalid,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const minHeight = MULTILINE_HEIGHT * useTextScale();
  const Field = use(InSheetContext) ? SheetTextInput : TextInput;
  return (
    <View style={[styles.box, invalid ? styles.invalid : isFocused && styles.focused]}>
      {icon && <Icon name={icon} />}
      {!!prefix && <Text style={styles.affix}>{prefix}</Text>}
      <Field
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colours.secondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={atTextScale(
          [styles.text, props.multiline && { minHeight, textAlignVertical: 'top' }],
          MAX_TEXT_SCALE,
        )}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {typeof end === 'string' ? (
        <Text style={styles.affix}>{end}</Text>
      ) : (
        !!end && <View style={styles.end}>{end}</View>
      )}
    </View>
  );
}

interface SearchBoxProps extends Omit<InputProps, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ onChange, ...props }: SearchBoxProps): ReactNode {
  const clear = <IconButton icon="x" label="Clear" tone="secondary" onPress={() => onChange('')} />;
  return (
    <Input
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      end={props.value !== '' && clear}
      {...props}
      onChangeText={onChange}
    />
  );
}

interface PickerButtonProps {
  label: string;
  /** What is chosen, if anything. */
  text?: string;
  placeholder: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      onPress={onPress}
      style={[styles.box, invalid && styles.invalid]}
    >
      <Text tone={text ? 'heading' : 'secondary'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, tones }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: tones.primary.solid, boxShadow: `0 0 0 1px ${tones.primary.solid}` },
  invalid: { borderColor: tones.danger.solid, boxShadow: `0 0 0 1px ${tones.danger.solid}` },
  text: {
    ...weights.regular,
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontSize: 16,
    color: colours.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  affix: { fontSize: 16, flexShrink: 0, color: colours.secondary },
  end: { marginRight: -space.md },
}));
