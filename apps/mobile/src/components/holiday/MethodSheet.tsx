import { holidayRoutes } from '@flexshift/contract/holiday';
import type { ReactNode } from 'react';
import { ConfirmSheet, IconLine } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';

const offers = {
  rollUp: {
    title: 'Have holiday pay with your wages?',
    label: 'Roll it up',
    success: 'Holiday pay will come with your wages',
    points: [
      'The 12.07% is paid with every payslip, on its own line.',
      'You still earn time off, but there is no pay when you take it.',
      'You would give up the top-up to average hourly pay on those weeks.',
    ],
  },
  buildUp: {
    title: 'Save holiday pay for your leave?',
    label: 'Build it up',
    success: 'Holiday pay will build up',
    points: [
      'The 12.07% is kept for you, and paid when you take leave.',
      'Leave pays your savings for that time or your average hourly pay, whichever is higher.',
    ],
  },
};

/** Offers the other of the two ways to be paid. */
export function MethodSheet({
  rolledUp,
  onClose,
}: {
  rolledUp: boolean;
  onClose: () => void;
}): ReactNode {
  const { title, label, success, points } = rolledUp ? offers.buildUp : offers.rollUp;
  const change = useApiMutation(holidayRoutes.setMethod, { success, onSuccess: onClose });
  return (
    <ConfirmSheet
      title={title}
      onClose={onClose}
      confirm={{
        label,
        needsNetwork: true,
        busy: change.isPending,
        onPress: () => change.mutate({ rolledUp: !rolledUp }),
      }}
    >
      {points.map((point) => (
        <IconLine key={point} icon="info">
          {point}
        </IconLine>
      ))}
      <IconLine icon="check">
        Your balance stays as it is. The change starts with the first week that has no approved
        timesheet, and you can change back.
      </IconLine>
    </ConfirmSheet>
  );
}
