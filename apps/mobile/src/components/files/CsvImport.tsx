import type { ImportReply, ImportRow } from '@flexshift/contract/core/import';
import type { InputOf, Route } from '@flexshift/contract/core/route';
import { countOf, formatCount } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  Callout,
  Card,
  Figures,
  KeyValue,
  Menu,
  Row,
  Section,
  Stack,
  Text,
  type BadgeProps,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { pickFile, type PickedFile } from '@/services/device/pick-file';
import { space } from '@/theme';

const MAX_MEGABYTES = 5;
const ROWS_AT_A_TIME = 25;

const badges: Record<ImportRow['state'], BadgeProps> = {
  ready: { label: 'Ready', tone: 'success' },
  skipped: { label: 'Already here', tone: 'neutral' },
  error: { label: 'Error', tone: 'danger' },
};

interface CsvImportProps {
  /** An upload that takes `importInput` and gives `importReply`. */
  route: Route & { upload: true };
  /** What one row becomes: `shift`. */
  noun: string;
  columns: { name: string; example: string; hint?: string }[];
  /** The route's other fields. */
  input?: object;
  /** The route saves nothing while any row has an error. */
  allOrNothing?: boolean;
  /** `{ do: 'Post', done: 'Posted' }` */
  verb?: { do: string; done: string };
  onImported?: (reply: ImportReply) => void;
}

/** Picks a CSV file, shows what each row would do, and imports the rows that are ready. */
export function CsvImport({
  route,
  noun,
  columns,
  input,
  allOrNothing,
  verb = { do: 'Import', done: 'Imported' },
  onImported,
}: CsvImportProps): ReactNode {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [reply, setReply] = useState<ImportReply | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const upload = useApiMutation(route, {
    onSuccess(answer) {
      const result = answer as unknown as ImportReply;
      setReply(result);
      if (result.imported > 0) onImported?.(result);
    },
    onError(error) {
      setProblem(error.message);
      return true;
    },
  });

  function send({ bytes }: PickedFile, commit: boolean): void {
    setProblem(null);
    upload.mutate({ ...input, file: bytes, commit } as InputOf<typeof route>);
  }

  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFile(picked);
    setReply(null);
    if (picked.bytes.length <= MAX_MEGABYTES * 1024 * 1024) send(picked, false);
    else setProblem(`The file is over ${MAX_MEGABYTES} MB. Split it into smaller files.`);
  }

  return (
    <Stack gap="lg">
      {!reply && (
        <Card>
          <Text variant="title">Save your spreadsheet as CSV, with these headings</Text>
          {columns.map(({ name, example, hint }) => (
            <KeyValue key={name} label={name} value={example} hint={hint} />
          ))}
          <Text variant="caption">You will see what each row does before anything is saved.</Text>
        </Card>
      )}
      <Button
        label={file ? 'Choose another file' : 'Choose a file'}
        busyLabel="Checking…"
        icon="upload"
        variant={reply ? 'tinted' : 'primary'}
        needsNetwork
        busy={upload.isPending && !reply}
        onPress={choose}
      />
      {!!problem && (
        <Callout tone="danger" title={file?.name}>
          {problem}
        </Callout>
      )}
      {file && reply && (
        <Section title={file.name}>
          {reply.imported > 0 ? (
            <Callout tone="success" title={`${verb.done} ${countOf(reply.imported, noun)}`} />
          ) : (
            <Figures
              items={[
                { label: 'Ready', value: formatCount(reply.ready), tone: 'success' },
                { label: 'Already here', value: formatCount(reply.skipped) },
                {
                  label: 'With errors',
                  value: formatCount(reply.errors),
                  tone: reply.errors ? 'danger' : undefined,
                },
              ]}
            />
          )}
          {reply.imported === 0 && <UnreadColumns headings={reply.unread} />}
          {reply.errors > 0 && (
            <Callout tone="warning">
              {allOrNothing
                ? 'Nothing is saved until every row is right. Fix these and choose the file again.'
                : 'Rows with errors are left out. Fix them and choose the file again: nothing is added twice.'}
            </Callout>
          )}
          {reply.imported === 0 && reply.ready > 0 && !(allOrNothing && reply.errors > 0) && (
            <Button
              label={`${verb.do} ${countOf(reply.ready, noun)}`}
              busyLabel="Saving…"
              needsNetwork
              busy={upload.isPending}
              onPress={() => send(file, true)}
            />
          )}
          <ImportRows rows={reply.rows.filter((row) => !reply.imported || row.state === 'error')} />
        </Section>
      )}
    </Stack>
  );
}

function UnreadColumns({ headings = [] }: { headings?: string[] }): ReactNode {
  if (headings.length === 0) return null;
  const named = headings.map((heading) => `“${heading}”`).join(', ');
  return (
    <Callout tone="warning">
      {`${named} ${headings.length > 1 ? 'are' : 'is'} not read. To bring a column in, give it a heading from the template.`}
    </Callout>
  );
}

function ImportRows({ rows }: { rows: ImportRow[] }): ReactNode {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <>
      <Menu>
        {rows.slice(0, shown).map(({ row, line, state, summary }) => (
          <Stack key={row} gap="xs" style={{ padding: space.lg }}>
            <Row>
              <Text variant="label">Row {row}</Text>
              <Text grow variant="caption">
                line {line} of the file
              </Text>
              <Badge {...badges[state]} />
            </Row>
            <Text>{summary}</Text>
          </Stack>
        ))}
      </Menu>
      {rows.length > shown && (
        <Button
          label="Show more rows"
          variant="link"
          small
          onPress={() => setShown(shown + 4 * ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}
