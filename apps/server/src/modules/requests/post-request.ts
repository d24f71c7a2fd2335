import type { InputOf } from '@flexshift/contract/core/route';
import type { requestRoutes } from '@flexshift/contract/requests';
import type { Context } from '#platform/context';
import { createRequest, type CreatedRequest } from './create-request';

export function postRequest(
  ctx: Context,
  input: InputOf<typeof requestRoutes.post>,
): Promise<CreatedRequest> {
  const { role, start, end, term = 'oneOff', ...rest } = input;
  return createRequest(ctx, {
    ...rest,
    roleId: role,
    kind: term,
    shifts: [{ startsAt: start, endsAt: end }],
  });
}
