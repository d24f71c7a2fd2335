import { qualificationNames, type Qualification } from '@flexshift/rules/vocabulary';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui';

interface WorkNotesProps {
  qualifications?: Qualification[];
  kit: string;
  safetyNotes: string;
}

export function WorkNotes({ qualifications = [], kit, safetyNotes }: WorkNotesProps): ReactNode {
  return (
    <>
      {qualifications.length > 0 && (
        <IconLine icon="award">
          {qualifications.map((code) => qualificationNames[code]).join(', ')}
        </IconLine>
      )}
      {!!kit && <IconLine icon="briefcase">{kit}</IconLine>}
      {!!safetyNotes && <IconLine icon="shield">{safetyNotes}</IconLine>}
    </>
  );
}
