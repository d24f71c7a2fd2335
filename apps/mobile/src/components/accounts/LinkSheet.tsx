import type { IssuedLink } from '@flexshift/contract/accounts';
import { formatDayTime } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { Button, Callout, Sheet, Text } from '@/components/ui';
import { apiUrl } from '@/services/api/http';
import { copyText } from '@/services/device/clipboard';

interface LinkSheetProps {
  title: string;
  issued: IssuedLink;
  onClose: () => void;
}

/** Shows a one-time link. The server keeps no copy of it. */
export function LinkSheet({ title, issued, onClose }: LinkSheetProps): ReactNode {
  const link = issued.link.startsWith('/') ? apiUrl + issued.link : issued.link;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Copy link" icon="copy" onPress={() => copyText(link)} />}
    >
      <Text>
        {issued.emailed
          ? 'We are emailing them this link. You can also send it yourself.'
          : 'Send them this link. It is not shown again.'}
      </Text>
      <Text variant="label" selectable testID="one-time-link">
        {link}
      </Text>
      <Callout tone="warning">
        {`Whoever has it can open the account. It works once, until ${formatDayTime(issued.expiresAt)}.`}
      </Callout>
    </Sheet>
  );
}
