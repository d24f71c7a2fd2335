import type { WorkDetail } from '@flexshift/contract/search';
import { formatDuration } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { IconLine, Text, type IconName } from '@/components/ui';

type Fact = [icon: IconName, name: string, text: string | undefined];

const joined = (...parts: string[]): string => parts.filter(Boolean).join(', ');

/** What a seeker needs to know on the day. */
export function SiteFacts({ work }: { work: WorkDetail }): ReactNode {
  const { trip, breakMinutes } = work;
  const facts: Fact[] = [
    ['truck', 'Pickup', trip?.pickupPoint],
    ['corner-down-left', 'Return', trip?.returnPoint],
    ['home', 'Accommodation', trip?.accommodation],
    ['briefcase', 'Working for', work.providerName],
    ['map', 'Address', joined(work.address, work.postcode)],
    ['phone', 'Contact', joined(work.contactName, work.contactPhone)],
    ['coffee', 'Breaks', breakMinutes > 0 ? `${formatDuration(breakMinutes)} unpaid` : 'Paid'],
    ['award', 'Qualifications', joined(...work.qualifications)],
    ['package', 'Kit', work.kit],
    ['shield', 'Safety', work.safetyNotes],
  ];
  return facts.map(([icon, name, text]) =>
    text ? (
      <IconLine key={name} icon={icon}>
        <Text variant="label">{name}: </Text>
        <Text selectable>{text}</Text>
      </IconLine>
    ) : null,
  );
}
