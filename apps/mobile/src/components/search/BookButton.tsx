import { bookingRoutes } from '@flexshift/contract/bookings';
import type { Work, WorkDetail } from '@flexshift/contract/search';
import { tripRoutes } from '@flexshift/contract/trips';
import { canBook } from '@flexshift/rules/search';
import { useState, type ReactNode } from 'react';
import { OPT_OUT_AGREEMENT } from '@/components/placements/SignOptOutButton';
import { WaitlistButton } from '@/components/placements/WaitlistButton';
import { Button, Callout, ConfirmSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useNav } from '@/navigation/useNav';

export function bookingVerbs({
  kind,
}: Pick<Work, 'kind'>): Record<'label' | 'busyLabel' | 'success', string> {
  return kind === 'hub'
    ? { label: 'Join', busyLabel: 'Joining…', success: 'Trip booked' }
    : { label: 'Claim', busyLabel: 'Claiming…', success: 'Shift booked' };
}

/** Claims a shift or joins a trip, or else says why not and what can be done instead. */
export function BookButton({
  work,
  onBooked,
}: {
  work: WorkDetail;
  onBooked?: () => void;
}): ReactNode {
  const nav = useNav();
  const [isAskingOptOut, setAskingOptOut] = useState(false);
  const { id, blocker, bookingId } = work;
  const { label, busyLabel, success } = bookingVerbs(work);

  const book = useApiMutation(work.trip ? tripRoutes.join : bookingRoutes.claim, {
    success,
    haptic: true,
    onSuccess: onBooked,
    onError(error) {
      setAskingOptOut(error.code === 'opt_out_needed');
      return error.code === 'opt_out_needed';
    },
  });
  const sign = useApiMutation(bookingRoutes.setOptOut, {
    onSuccess() {
      setAskingOptOut(false);
      book.mutate({ id });
    },
  });

  if (bookingId) {
    return (
      <Button
        label="See your booking"
        icon="check"
        variant="success"
        onPress={() => nav.openLink(`/bookings/${bookingId}`)}
      />
    );
  }
  if (work.byApplication) {
    return (
      <Button
        label="Apply for this role"
        onPress={() => nav.go('LongTermRole', { id: work.requestId })}
      />
    );
  }
  return (
    <>
      {blocker && <Callout tone="warning">{blocker.message}</Callout>}
      {blocker?.code === 'shift_full' && !work.trip && <WaitlistButton shiftId={id} />}
      <Button
        needsNetwork
        label={label}
        busyLabel={busyLabel}
        busy={book.isPending}
        disabled={!canBook(work)}
        onPress={() => (blocker ? setAskingOptOut(true) : book.mutate({ id }))}
      />
      <ConfirmSheet
        open={isAskingOptOut}
        title="Opt out of the 48-hour week?"
        message={OPT_OUT_AGREEMENT}
        onClose={() => setAskingOptOut(false)}
        confirm={{
          label: `Sign and ${label.toLowerCase()}`,
          needsNetwork: true,
          busy: sign.isPending,
          onPress: () => sign.mutate({ signed: true }),
        }}
      />
    </>
  );
}
