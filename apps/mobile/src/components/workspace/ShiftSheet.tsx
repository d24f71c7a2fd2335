import { rotaRoutes, type RotaInput, type RotaShift } from '@flexshift/contract/rota';
import { employeeRoutes } from '@flexshift/contract/staff';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { parseInstant, ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, Field, FormSheet, NumberField, Select, TimeField } from '@/components/form';
import { SitePicker } from '@/components/providers/SitePicker';
import { RolePicker } from '@/components/roles/RolePicker';
import { ActionButton, Callout, Row } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { NOBODY } from './shift-look';

interface FieldsProps {
  form: ApiForm<RotaInput>;
  shift?: RotaShift;
}

/** Choosing somebody also fills in their usual role. */
function EmployeeField({ form, shift }: FieldsProps): ReactNode {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 120);
  const employees =
    useApiQuery(employeeRoutes.list, { q }, { keepPrevious: true }).data?.items ?? [];
  const options = [
    { value: '', label: NOBODY },
    ...employees.map(({ id, name, roleName }) => ({
      value: id,
      label: name,
      description: roleName,
    })),
  ];
  if (!q && shift?.employeeId && !employees.some(({ id }) => id === shift.employeeId))
    options.push({ value: shift.employeeId, label: shift.employeeName ?? '' });
  return (
    <Field form={form} name="employeeId" label="Employee">
      {({ value, onChange }, invalid) => (
        <Select<string>
          {...{ options, invalid }}
          label="Employee"
          value={String(value ?? '')}
          onSearch={setText}
          onChange={(id) => {
            onChange(id);
            const role = employees.find((employee) => employee.id === id)?.role;
            if (role && !shift) form.setValue('role', role, { shouldValidate: true });
          }}
        />
      )}
    </Field>
  );
}

function ShiftFields({ form, shift }: FieldsProps): ReactNode {
  const now = useNow();
  const [date, startTime] = useWatch({ control: form.control, name: ['date', 'startTime'] });
  const hasStarted = (parseInstant(`${date}T${startTime}`) ?? now) < now;
  return (
    <>
      <EmployeeField form={form} shift={shift} />
      <DateField form={form} name="date" label="Date" />
      <Row equal>
        <TimeField form={form} name="startTime" label="Start" />
        <TimeField form={form} name="endTime" label="End" />
      </Row>
      {hasStarted && (
        <Callout tone="warning">
          That time has passed. Saving puts it on their rota at once, so that its hours can be
          recorded and paid.
        </Callout>
      )}
      <SitePicker form={form} name="siteId" label="Site" />
      <RolePicker form={form} name="role" label="Role" />
      <NumberField form={form} name="breakMinutes" label="Unpaid break" end="minutes" />
    </>
  );
}

function valuesOf(shift: RotaShift): RotaInput {
  const { siteId, role, breakMinutes, startsAt, endsAt } = shift;
  return {
    ...{ siteId, role, breakMinutes },
    employeeId: shift.employeeId ?? undefined,
    date: ukDateOf(startsAt),
    startTime: ukTimeOf(startsAt),
    endTime: ukTimeOf(endsAt),
  };
}

interface NewShiftSheetProps {
  date: PlainDate;
  /** A shift to take the site and times from. */
  like?: RotaShift;
  onSaved: (date: PlainDate) => void;
  onClose: () => void;
}

export function NewShiftSheet({ date, like, onSaved, onClose }: NewShiftSheetProps): ReactNode {
  const usual = like ? valuesOf(like) : { startTime: '09:00', endTime: '17:00' };
  return (
    <FormSheet
      route={rotaRoutes.add}
      title="Add a shift"
      submitLabel="Save shift"
      defaults={{ ...usual, date, employeeId: undefined }}
      onSuccess={(_shift, saved) => onSaved(saved.date)}
      onClose={onClose}
    >
      {(form) => <ShiftFields form={form} />}
    </FormSheet>
  );
}

export function EditShiftSheet({
  shift,
  onSaved,
  onClose,
}: {
  shift: RotaShift;
  onSaved?: (date: PlainDate) => void;
  onClose: () => void;
}): ReactNode {
  const { id, state } = shift;
  const isBooked = state === 'booked';
  return (
    <FormSheet<typeof rotaRoutes.change, RotaInput>
      route={rotaRoutes.change}
      schema={rotaRoutes.add.input}
      toInput={(values) => ({ ...values, id })}
      title={state === 'draft' ? 'Change this draft' : 'Change this shift'}
      submitLabel={state === 'draft' ? 'Save shift' : 'Save and publish'}
      defaults={valuesOf(shift)}
      onSuccess={(_shift, saved) => onSaved?.(saved.date)}
      onClose={onClose}
    >
      {(form) => (
        <>
          {!!shift.problem && <Callout tone="warning">{shift.problem}</Callout>}
          <ShiftFields form={form} shift={shift} />
          <ActionButton
            route={rotaRoutes.remove}
            input={{ id }}
            label="Remove shift"
            variant="dangerTinted"
            confirm={{
              title: 'Remove this shift?',
              label: 'Remove',
              message: isBooked ? `${shift.employeeName} will be told.` : undefined,
            }}
            onSuccess={onClose}
          />
        </>
      )}
    </FormSheet>
  );
}
