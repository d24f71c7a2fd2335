import type { RunSummary } from '@flexshift/contract/payroll';
import { formatCount } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { ProgressBar, Stack, Text } from '../ui';

export function RunProgress({ run: { progress } }: { run: RunSummary }): ReactNode {
  return (
    <Stack gap="sm">
      <ProgressBar label="Drafting" value={progress.done} max={progress.total} />
      <Text tone="secondary">
        {progress.done === 0
          ? 'Closing the last timesheets…'
          : `${formatCount(progress.done)} of ${formatCount(progress.total)} people worked out`}
      </Text>
    </Stack>
  );
}
