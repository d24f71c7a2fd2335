import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from '@/test/launch';
import { CalendarInput } from './CalendarInput';

async function dial(props, picked) {
  const onChange = jest.fn();
  render(<CalendarInput label="When" onChange={onChange} {...props} />);
  await press(/^When/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, new Date(picked)));
  if (Platform.OS === 'ios') await press('Done');
  return { picker, chosen: onChange.mock.lastCall[0] };
}

test('a summer birthday is stored as the day that was picked, whatever the zone', async () => {
  const { picker, chosen } = await dial({ mode: 'date', value: '2005-06-15' }, '2005-06-16T00:00Z');
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2005-06-15T12:00Z') });
  expect(chosen).toBe('2005-06-16');
});

test('an empty date opens at the nearest allowed day', async () => {
  const { picker } = await dial(
    { mode: 'date', value: '', max: '2011-01-13' },
    '2005-06-16T12:00Z',
  );
  expect(picker.value).toEqual(new Date('2011-01-13T12:00Z'));
});

test('a time is the one on the dial', async () => {
  const { chosen } = await dial({ mode: 'time', value: '09:00' }, '2026-07-01T20:30Z');
  expect(chosen).toBe('20:30');
});

test('a date that is no longer allowed opens at the nearest that is', async () => {
  const { picker } = await dial(
    { mode: 'date', value: '2027-01-10', min: '2027-02-01' },
    '2027-02-02T12:00Z',
  );
  expect(picker.value).toEqual(new Date('2027-02-01T12:00Z'));
});
