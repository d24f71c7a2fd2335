import type { Me } from '@flexshift/contract/auth';
import { createContext } from 'react';

export const AccountContext = createContext<Me | null>(null);
