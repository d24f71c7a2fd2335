import { requestRoutes, type RequestInput } from '@flexshift/contract/requests';
import { countOf, formatHours, formatPence } from '@flexshift/rules/format';
import { EVERY_DAY } from '@flexshift/rules/pattern';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen, NumberField } from '@/components/form';
import { SitePicker } from '@/components/providers/SitePicker';
import { OptionFields } from '@/components/requests/OptionFields';
import {
  draftOf,
  formFields,
  requestForm,
  toRequest,
  type RequestForm,
} from '@/components/requests/request-form';
import { WhenFields } from '@/components/requests/WhenFields';
import { RolePicker } from '@/components/roles/RolePicker';
import { ReachPanel } from '@/components/staffing/ReachPanel';
import { Callout, Card, IconButton, KeyValue, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';
import { useNav } from '@/navigation/useNav';

const defaults: Partial<RequestForm> = {
  term: 'oneOff',
  headcount: 1,
  repeat: 'weekdays',
  weekdays: EVERY_DAY.slice(0, 5),
  on: 4,
  off: 4,
  ongoing: false,
  skip: [],
  favouritesFirstHours: 0,
};

export default function PostRequestScreen(): ReactNode {
  const nav = useNav();
  const isApproved = useMe().providerStatus === 'approved';
  const form = useApiForm(requestRoutes.post, {
    schema: requestForm,
    toInput: toRequest,
    defaults,
    success: 'Request posted',
    haptic: true,
    onSuccess: ({ id }) => nav.replace('Request', { id }),
    onError({ fields, message }): boolean {
      const name = formFields[Object.keys(fields)[0] ?? ''];
      if (name) form.setError(name, { type: 'server', message }, { shouldFocus: true });
      return !!name;
    },
  });
  const { clearErrors, control } = form;
  const [date, startTime, endTime, until] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime', 'until'],
  });
  // These are refused as a set, so a change to any of them may have put another right.
  useEffect(() => {
    clearErrors(
      Object.values(formFields).filter(
        (name) => control.getFieldState(name).error?.type === 'server',
      ),
    );
  }, [date, startTime, endTime, until, clearErrors, control]);

  const draft = useDebounced(draftOf(useWatch({ control: form.control })));
  const query = useApiQuery(requestRoutes.estimate, (draft ?? {}) as RequestInput, {
    enabled: !!draft && isApproved,
    keepPrevious: true,
    isPrivate: true,
  });
  const estimate = draft && !query.error ? query.data : undefined;

  return (
    <FormScreen
      title="Post request"
      action={
        <IconButton
          icon="upload"
          label="Upload a spreadsheet"
          onPress={() => nav.go('RequestUpload')}
        />
      }
      form={form}
      submitLabel="Post request"
      busyLabel="Posting…"
      footer={
        draft && estimate ? (
          <KeyValue
            label={
              draft.pattern?.until === null ? 'First 12 weeks, before VAT' : 'Estimate, before VAT'
            }
            hint={`${formatPence(estimate.ratePence)} × ${formatHours(estimate.hours * 60)} × ${countOf(draft.headcount, 'person', 'people')} · ${countOf(estimate.shiftCount, 'shift')}`}
            value={formatPence(estimate.totalPence)}
          />
        ) : (
          draft &&
          query.error &&
          !form.problem && (
            <Text tone="danger" role="alert">
              {query.error.message}
            </Text>
          )
        )
      }
    >
      {!isApproved && (
        <Callout tone="warning">
          You can post once a coordinator has approved your business.
        </Callout>
      )}
      <Card gap="lg">
        <Text variant="section">Who and where</Text>
        <SitePicker form={form} name="siteId" label="Site" />
        <RolePicker form={form} name="role" label="Role" />
        <NumberField
          form={form}
          name="headcount"
          label="People needed"
          hint="On each shift, from 1 to 200"
        />
      </Card>
      <WhenFields form={form} />
      {estimate?.tooMuchForOne && (
        <Callout icon="users" title="No one person can work all of this">
          The law requires rest days, so it will be shared. Seekers can take a rota line or the days
          that suit them.
        </Callout>
      )}
      {estimate?.urgent && !draft?.urgent && (
        <Callout tone="warning" icon="zap">
          This starts within 24 hours, so it will be posted as urgent.
        </Callout>
      )}
      <ReachPanel form={form} request={estimate ? draft : null} />
      <OptionFields form={form} />
    </FormScreen>
  );
}
