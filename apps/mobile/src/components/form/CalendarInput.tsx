import { formatDate } from '@flexshift/rules/format';
import { ukDateOf } from '@flexshift/rules/time/instants';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { businessNow } from '@/services/clock';
import { useTheme } from '@/theme';
import { Button, ConfirmSheet } from '../ui';
import { PickerButton } from './Input';

export interface CalendarInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-06` or `20:00`, and empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  invalid?: boolean;
}

// The picker is held to UTC and used only as a dial, so the phone's own zone cannot move a date.
const noonOn = (date: string): Date => new Date(`${date}T12:00Z`);

export function CalendarInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: CalendarInputProps): ReactNode {
  const { isDark } = useTheme();
  const [dialled, setDialled] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const settings = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: min ? noonOn(min) : undefined,
    maximumDate: max ? noonOn(max) : undefined,
  };

  function choose(date: Date): void {
    setDialled(null);
    onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }

  function open(): void {
    Keyboard.dismiss();
    const today = ukDateOf(businessNow());
    // Done gives back the starting date if the dial is not moved, so it must be an allowed one.
    const day = value || today;
    const nearestAllowed = min && min > day ? min : max && max < day ? max : day;
    const start = isDate ? noonOn(nearestAllowed) : new Date(`${today}T${value || '09:00'}Z`);
    if (Platform.OS !== 'android') return setDialled(start);
    DateTimePickerAndroid.open({
      ...settings,
      value: start,
      is24Hour: true,
      firstDayOfWeek: 1,
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: () => onChange(''),
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        text={isDate && value ? formatDate(value) : value}
        placeholder={isDate ? 'Date' : 'Time'}
        icon={isDate ? 'calendar' : 'clock'}
        invalid={invalid}
        onPress={open}
      />
      {dialled && (
        <ConfirmSheet
          title={label}
          onClose={() => setDialled(null)}
          confirm={{ label: 'Done', onPress: () => choose(dialled) }}
        >
          <DateTimePicker
            {...settings}
            value={dialled}
            display={isDate ? 'inline' : 'spinner'}
            locale={isDate ? undefined : 'en-GB'}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_, date) => setDialled(date)}
          />
          {!!value && (
            <Button
              label="Clear"
              variant="link"
              small
              onPress={() => {
                setDialled(null);
                onChange('');
              }}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
