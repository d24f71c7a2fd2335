import { useMe } from '@/hooks/useMe';

const sending = { verb: 'Send', busy: 'Sending…', done: 'sent', note: '' };
const issuing = {
  verb: 'Issue',
  busy: 'Issuing…',
  done: 'issued',
  note: ' The app sends your client nothing, so save the PDF and pass it on.',
};

/** A workspace's clients have no account, so its invoices are only issued, and must not be said to be sent. */
export function useSending(): typeof sending {
  return useMe().workspaceId ? issuing : sending;
}
