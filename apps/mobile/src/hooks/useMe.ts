import type { Me } from '@flexshift/contract/auth';
import { use } from 'react';
import { AccountContext } from '@/contexts/AccountContext';

/** The signed-in account. Public screens have none, and must not call this. */
export function useMe(): Me {
  const me = use(AccountContext);
  if (!me) throw new Error('useMe needs a signed-in account');
  return me;
}
