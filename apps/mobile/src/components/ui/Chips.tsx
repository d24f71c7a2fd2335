import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { makeStyles, radius, space, useIsDesktop, useIsTextLarge } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** `{ flex: 'Flex', hub: 'Hub' }` as options. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** Says what a press does, where the label does not: `Remove Weekends`. */
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = 'button',
  accessibilityLabel,
  onLayout,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : !!selected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls sideways, out to the screen's edges. A mouse cannot, so on a desktop they wrap. */
export function ChipScroller({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const styles = useStyles();
  if (useIsDesktop())
    return (
      <Row wrap style={{ rowGap: 0 }}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

export interface ChoiceProps<Value> {
  /** Read out by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactNode {
  const scrolls = !useIsDesktop() && scroll;
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x + layout.width + 2 * space.gutter - width;
    if (x > 0) scroller.current?.scrollTo({ x, animated: false });
  }
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={scrolls && option.value === value ? bringIntoView : undefined}
        />
      ))}
    </Row>
  );
  return scrolls ? <ChipScroller ref={scroller}>{chips}</ChipScroller> : chips;
}

interface MultiChipsProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  value: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function MultiChips<Value>({
  label,
  options,
  value,
  onChange,
}: MultiChipsProps<Value>): ReactNode {
  return (
    <Row role="group" aria-label={label} wrap style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          selected={value.includes(option.value)}
          onPress={() => onChange(toggled(value, option.value))}
        />
      ))}
    </Row>
  );
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  if (useIsTextLarge() && options.length > 2)
    return <Chips {...{ label, options, value, onChange }} scroll />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="label" tone={selected ? 'onFill' : 'body'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { paddingVertical: space.xs, maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.inset,
  },
  selected: { backgroundColor: colours.primaryFill, borderColor: colours.primaryFill },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  scrolled: { gap: space.sm, paddingHorizontal: space.gutter, alignItems: 'center' },
  track: { flexDirection: 'row', borderRadius: radius.chip, backgroundColor: colours.inset },
  segmentTarget: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
  },
}));
