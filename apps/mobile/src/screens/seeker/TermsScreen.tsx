import { applicationRoutes, type KeyInformation } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import {
  ActionButton,
  Callout,
  Card,
  KeyValue,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

export default function TermsScreen(): ReactNode {
  const nav = useNav();
  const query = useApiQuery(applicationRoutes.keyInformation);
  const acceptedAt = useApiQuery(applicationRoutes.get).data?.termsAcceptedAt;
  return (
    <Screen title="Key information and terms">
      <QueryView query={query}>
        {({ sections, example, terms }) => (
          <>
            {!!acceptedAt && (
              <Callout tone="success">{`You accepted the terms on ${formatDate(acceptedAt)}.`}</Callout>
            )}
            <Section
              title="Key Information Document"
              action={<SavePdf document="keyInformation" />}
            >
              <Paragraphs sections={sections} />
              <Card>
                <Text variant="title">An example week</Text>
                {example.map((line, index) => (
                  <KeyValue key={line.label} {...line} total={index === example.length - 1} />
                ))}
              </Card>
            </Section>
            <Section title="Terms of engagement" action={<SavePdf document="terms" />}>
              <Paragraphs sections={terms} />
            </Section>
            {acceptedAt === null && (
              <ActionButton
                route={applicationRoutes.acceptTerms}
                input={{}}
                label="Accept the terms"
                success="Terms accepted"
                onSuccess={nav.back}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Paragraphs({ sections }: { sections: KeyInformation['sections'] }): ReactNode {
  return (
    <Card gap="lg">
      {sections.map(({ heading, text }) => (
        <Stack key={heading} gap="xs">
          <Text variant="label" weight="semibold">
            {heading}
          </Text>
          <Text>{text}</Text>
        </Stack>
      ))}
    </Card>
  );
}

function SavePdf({ document }: { document: 'keyInformation' | 'terms' }): ReactNode {
  return (
    <ActionButton
      route={applicationRoutes.document}
      input={{ document }}
      label="PDF"
      accessibilityLabel={`Save the ${document === 'terms' ? 'terms' : 'key information'} as a PDF`}
      icon="download"
      variant="tinted"
      small
    />
  );
}
