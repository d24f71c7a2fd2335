import { attendanceRoutes } from '@flexshift/contract/attendance';
import { noticeRoutes } from '@flexshift/contract/notices';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { cacheFor } from '@/services/api/query-cache';
import { currentSession } from '@/services/session';
import { freshDevice, launch, press, type } from '@/test/launch';
import { sampleReply } from '@/test/samples';

const { booking, cantAttend, checkIn, schedule } = attendanceRoutes;

const id = '00000000-0000-4000-8000-000000000001';
const shift = sampleReply(booking, {
  id,
  startsAt: '2027-01-13T10:15:00.000Z',
  endsAt: '2027-01-13T18:15:00.000Z',
  cancelUntil: '2027-01-12T10:15:00.000Z',
  tripDays: null,
  checkInAt: null,
  openCase: null,
  cases: [],
});
const refetchAll = () => act(() => cacheFor(currentSession.get()).client.invalidateQueries());
let api;

beforeEach(async () => {
  api = await freshDevice();
  api.on(schedule, sampleReply(schedule, { items: [shift], leave: [] }));
  api.on(booking, shift);
});

test("check-in opens by the server's clock, and is felt", async () => {
  api.now = '2027-01-13T09:44:00.000Z';
  api.on(checkIn, sampleReply(checkIn));
  await launch('/schedule');
  expect(await screen.findByRole('button', { name: 'Check in' })).toBeDisabled();

  api.now = '2027-01-13T09:45:00.000Z';
  await refetchAll();
  await screen.findByText('Check-in open');
  await press('Check in');
  await screen.findByText('You are checked in');
  expect(api.callsTo(checkIn)[0].input).toEqual({ id, startedEarly: false });
  expect(notificationAsync).toHaveBeenCalled();
});

test('offline, the schedule stays readable and check-in is off', async () => {
  await launch('/schedule');
  await screen.findByText('Check-in open');
  api.isUnreachable = true;
  await act(async () => void cacheFor(currentSession.get()).client.invalidateQueries());

  await screen.findByTestId('offline-banner');
  expect(screen.getByRole('button', { name: "You're offline" })).toBeDisabled();
  expect(screen.getByText('Check-in open')).toBeTruthy();
});

test('a failed check-in offers a retry', async () => {
  api.refuse(checkIn, 503, { code: 'unavailable', message: 'The server is restarting' });
  await launch('/schedule');
  await screen.findByText('Check-in open');
  await press('Check in');
  await screen.findByText('The server is restarting');

  api.on(checkIn, sampleReply(checkIn));
  await press('Try again');
  await screen.findByText('You are checked in');
});

test('sending the same thing again repeats its key, and sending something else does not', async () => {
  api.refuse(cantAttend, 503, { code: 'unavailable', message: 'The server is restarting' });
  await launch(`/bookings/${id}`);
  await press("I can't attend");
  for (const reason of ['Unwell', 'Unwell', 'Very unwell']) {
    await type('Reason', reason);
    await press('Send');
    await screen.findByText('The server is restarting');
  }
  const [first, second, third] = api
    .callsTo(cantAttend)
    .map(({ headers }) => headers['idempotency-key']);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test('a new notice is announced, and one that was waiting at launch is only counted', async () => {
  const notice = (id, title) => ({ ...sampleReply(noticeRoutes.feed).items[0], id, title });
  api.on(noticeRoutes.feed, { items: [notice(1, 'Old news')], unread: 1 });
  await launch('/schedule');
  await screen.findByLabelText('Inbox, 1 unread');
  expect(screen.queryByText('Old news')).toBeNull();

  api.on(noticeRoutes.feed, {
    items: [notice(2, 'Urgent shift'), notice(1, 'Old news')],
    unread: 2,
  });
  await refetchAll();
  await screen.findByText('Urgent shift');
  await screen.findByLabelText('Inbox, 2 unread');
});
