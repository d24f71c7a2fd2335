import { formatDuration } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { IconLine, Text, type IconName } from '@/components/ui';

type Fact = [icon: IconName, name: string, text: string | undefined];

interface Site {
  providerName: string;
  address: string;
  postcode?: string;
  contactName: string;
  contactPhone: string;
  breakMinutes: number;
  qualifications?: string[];
  kit: string;
  safetyNotes: string;
  trip: { pickupPoint: string; returnPoint: string; accommodation: string } | null;
}

const joined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(', ');

/** What a worker needs to know on the day, before booking and after. */
export function SiteFacts({ work }: { work: Site }): ReactNode {
  const { trip, breakMinutes, qualifications = [] } = work;
  const facts: Fact[] = [
    ['truck', 'Pickup', trip?.pickupPoint],
    ['corner-down-left', 'Return', trip?.returnPoint],
    ['home', 'Accommodation', trip?.accommodation],
    ['briefcase', 'Working for', work.providerName],
    ['map', 'Address', joined(work.address, work.postcode)],
    ['phone', 'Contact', joined(work.contactName, work.contactPhone)],
    ['coffee', 'Breaks', breakMinutes > 0 ? `${formatDuration(breakMinutes)} unpaid` : 'Paid'],
    ['award', 'Qualifications', joined(...qualifications)],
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
