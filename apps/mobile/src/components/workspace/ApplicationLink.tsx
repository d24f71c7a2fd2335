import { joinRoutes } from '@flexshift/contract/staff';
import type { ReactNode } from 'react';
import { ActionButton, Button, QueryView, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { apiUrl } from '@/services/api/http';
import { copyText } from '@/services/device/clipboard';

function OpenLink({ code }: { code: string }): ReactNode {
  const link = `${apiUrl}/app/join/${code}`;
  return (
    <>
      <Text>
        Anyone with this link can apply, or they can enter the code on the welcome screen.
      </Text>
      <Text selectable variant="figure" align="center">
        {code.slice(0, 5)}-{code.slice(5)}
      </Text>
      <Text selectable tone="secondary" align="center">
        {link}
      </Text>
      <Button label="Copy link" icon="copy" onPress={() => copyText(link)} />
      <ActionButton
        route={joinRoutes.setOpen}
        input={{ open: false }}
        label="Close applications"
        variant="dangerTinted"
        confirm={{
          title: 'Close applications?',
          message: 'This link and code stop working for good. Opening again makes new ones.',
        }}
      />
    </>
  );
}

export function ApplicationLink({ onClose }: { onClose: () => void }): ReactNode {
  const query = useApiQuery(joinRoutes.link);
  return (
    <Sheet title="Application link" onClose={onClose}>
      <QueryView query={query}>
        {({ code }) =>
          code ? (
            <OpenLink code={code} />
          ) : (
            <>
              <Text>Applications are closed. Open them to get a link and a code to share.</Text>
              <ActionButton
                route={joinRoutes.setOpen}
                input={{ open: true }}
                label="Open applications"
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
