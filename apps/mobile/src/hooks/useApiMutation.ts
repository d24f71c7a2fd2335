import type { FileReply, InputOf, ReplyOf, Route } from '@flexshift/contract/core/route';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { saveFile } from '@/services/device/files';
import { buzzSuccess } from '@/services/device/haptics';
import { toast } from '@/services/toast';

export interface MutationOptions<R extends Route> {
  /** A toast for when it has worked. */
  success?: string | ((reply: ReplyOf<R>) => string);
  haptic?: boolean;
  onSuccess?: (reply: ReplyOf<R>, input: InputOf<R>) => unknown;
  /** Return true once the error has been shown, or it becomes a toast. */
  onError?: (error: ApiError, input: InputOf<R>) => boolean | void;
}

const IN_DOUBT = 'This may still have gone through.';

// Somebody who takes a lost reply for a failed claim does not turn up, and is a no-show.
function isInDoubt(route: Route, error: ApiError): boolean {
  return error.wasUnanswered && route.method !== 'GET' && route.access !== 'public';
}

/** Calls a route, then refreshes what is on screen. A file in reply is saved or shared. */
export function useApiMutation<R extends Route>(
  route: R,
  { success, haptic, onSuccess, onError }: MutationOptions<R> = {},
): UseMutationResult<ReplyOf<R>, ApiError, InputOf<R>> {
  const client = useQueryClient();
  const unanswered = useRef<{ input: string; key: string }>(null);

  // Sending the same thing again after no answer reuses its key, so the server acts once.
  function idempotencyKeyFor(input: InputOf<R>): string {
    const text = JSON.stringify(input);
    if (unanswered.current?.input !== text) unanswered.current = { input: text, key: randomUUID() };
    return unanswered.current.key;
  }

  const mutation = useMutation<ReplyOf<R>, ApiError, InputOf<R>>({
    mutationFn: (input) =>
      callApi(route, input, route.deduplicated && idempotencyKeyFor(input)).catch((error) => {
        throw isInDoubt(route, error)
          ? new ApiError(0, { code: error.code, message: `${error.message}. ${IN_DOUBT}` })
          : error;
      }),
    async onSuccess(reply, input) {
      unanswered.current = null;
      if (haptic) buzzSuccess();
      if (route.reply === 'file') await saveFile(reply as FileReply);
      await onSuccess?.(reply, input);
      if (success) toast(typeof success === 'string' ? success : success(reply));
      // Waiting keeps the button busy, so it cannot be pressed again beside stale data.
      await client.invalidateQueries();
    },
    onError(error, input) {
      if (!error.isTemporary) unanswered.current = null;
      if (error.status === 409 || isInDoubt(route, error)) void client.invalidateQueries();
      if (onError?.(error, input)) return;
      const retry = { label: 'Try again', onPress: () => mutation.mutate(input) };
      toast(error.message, { kind: 'error', action: error.isTemporary ? retry : undefined });
    },
  });
  return mutation;
}
