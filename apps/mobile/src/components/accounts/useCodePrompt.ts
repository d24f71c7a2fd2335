import { useState } from 'react';
import type { ApiError } from '@/services/api/errors';

/** Only the server knows who uses two-step sign-in, so a form shows its code field once asked to. */
export function useCodePrompt(): { isAsked: boolean; onError: (error: ApiError) => boolean } {
  const [isAsked, setAsked] = useState(false);
  function onError({ code }: ApiError): boolean {
    if (code !== 'code_needed' || isAsked) return false;
    setAsked(true);
    return true;
  }
  return { isAsked, onError };
}
