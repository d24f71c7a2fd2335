import { useState, type ReactNode } from 'react';
import { Calendar, IconButton, Sheet, Stack, Text } from '../ui';
import type { CalendarInputProps } from './CalendarInput';
import { Input } from './Input';
import { readDate, readTime, writeDate } from '@flexshift/rules/notation';

const notations = {
  date: {
    read: readDate,
    write: writeDate,
    placeholder: 'DD/MM/YYYY',
    advice: 'Enter a real date with its full year, like 28/02/2027',
  },
  time: { read: readTime, write: String, placeholder: 'HH:MM', advice: 'Enter a time, like 20:00' },
};

// A browser's own date input follows the browser's language, and may put the month first.
export function CalendarInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: CalendarInputProps): ReactNode {
  const { read, write, placeholder, advice } = notations[mode];
  const [typed, setTyped] = useState('');
  const [isTyping, setTyping] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const showsTyped = read(typed) === value && (isTyping || value === '');
  const isUnreadable = showsTyped && !isTyping && typed.trim() !== '';

  return (
    <Stack gap="xs">
      <Input
        label={label}
        placeholder={placeholder}
        autoComplete="off"
        inputMode="numeric"
        invalid={invalid || isUnreadable}
        value={showsTyped ? typed : write(value)}
        onChangeText={(text) => {
          setTyped(text);
          setTyping(true);
          onChange(read(text));
        }}
        onBlur={() => setTyping(false)}
        end={
          mode === 'date' && (
            <IconButton
              icon="calendar"
              label="Open calendar"
              tone="secondary"
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {isUnreadable && (
        <Text variant="caption" weight="medium" tone="danger">
          {advice}
        </Text>
      )}
      <Sheet open={isPicking} title={label} onClose={() => setPicking(false)}>
        <Calendar
          initialDate={value || (min ?? max)}
          lookOf={(date) => ({
            selected: date === value,
            disabled: date < (min ?? date) || date > (max ?? date),
          })}
          onPressDay={(date) => {
            onChange(date);
            setPicking(false);
          }}
        />
      </Sheet>
    </Stack>
  );
}
