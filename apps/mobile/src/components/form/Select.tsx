import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { space } from '@/theme';
import { Icon, Row, Sheet, Stack, Text, Touchable, type Option } from '../ui';
import type { ChoiceProps } from '../ui/Chips';
import { PickerButton, SearchBox } from './Input';

const SEARCH_ABOVE = 8;
const MAX_SHOWN = 60;

export interface SelectProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  /** Hands the search to the caller, who then passes the options that match. */
  onSearch?: (text: string) => void;
}

/** One choice from a list that opens in a sheet, with a search box when the list is long. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  invalid,
  onSearch,
}: SelectProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  // The chosen option may not be among a later search's results.
  const [picked, setPicked] = useState<Option<Value>>();
  const chosen = [...options, picked].find((option) => option && option.value === value);
  const wanted = search.trim().toLowerCase();
  const matches = options.filter(
    (option) =>
      onSearch || `${option.label} ${option.description ?? ''}`.toLowerCase().includes(wanted),
  );

  function searchFor(text: string): void {
    setSearch(text);
    onSearch?.(text);
  }

  function close(): void {
    setOpen(false);
    searchFor('');
  }

  return (
    <>
      <PickerButton
        {...{ label, placeholder, invalid }}
        text={chosen?.label}
        icon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet open={isOpen} title={label} onClose={close}>
        {(onSearch || options.length > SEARCH_ABOVE) && (
          <SearchBox label="Search" value={search} onChange={searchFor} />
        )}
        <Stack gap="none" role="radiogroup" aria-label={label}>
          {matches.slice(0, MAX_SHOWN).map((option) => (
            <CheckRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              hint={option.description}
              value={option.value === value}
              onChange={() => {
                setPicked(option);
                onChange(option.value);
                close();
              }}
            />
          ))}
        </Stack>
        {matches.length === 0 && <Text tone="secondary">Nothing matches.</Text>}
        {matches.length > MAX_SHOWN && <Text tone="secondary">Search to see the rest.</Text>}
      </Sheet>
    </>
  );
}

export interface CheckRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckRow({
  label,
  hint,
  value,
  onChange,
  role = 'checkbox',
}: CheckRowProps & { role?: 'checkbox' | 'radio' }): ReactNode {
  const shape = role === 'radio' ? 'circle' : 'square';
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)}>
      <Row gap="md" style={{ paddingVertical: space.md }}>
        <Icon
          name={value ? `check-${shape}` : shape}
          size={22}
          tone={value ? 'primary' : 'secondary'}
        />
        <Stack grow gap="none">
          <Text variant="label">{label}</Text>
          {!!hint && <Text variant="caption">{hint}</Text>}
        </Stack>
      </Row>
    </Touchable>
  );
}
