import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui';

interface Contact {
  email: string | null;
  phone: string | null;
  dob: string;
}

export function ContactLines({ person: { email, phone, dob } }: { person: Contact }): ReactNode {
  return (
    <>
      {!!email && <IconLine icon="mail">{email}</IconLine>}
      {!!phone && <IconLine icon="phone">{phone}</IconLine>}
      <IconLine icon="gift">Born {formatDate(dob)}</IconLine>
    </>
  );
}
