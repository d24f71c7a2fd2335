import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import type { ReactNode } from 'react';
import { CsvImport } from '@/components/files/CsvImport';
import { Screen, Text } from '@/components/ui';

export default function HolidayImportScreen(): ReactNode {
  return (
    <Screen title="Opening balances">
      <Text>
        Bring each person's unused holiday over from your old system. It is available at once, and
        nobody gets it twice.
      </Text>
      <CsvImport
        route={holidayAdminRoutes.importBalances}
        noun="balance"
        columns={[
          {
            name: 'Email',
            example: 'sam@example.com',
            hint: 'Or Name, for someone with no account',
          },
          { name: 'Hours', example: '37.5', hint: 'Leave not yet taken' },
          { name: 'Pounds', example: '487.50', hint: 'Holiday pay not yet paid' },
        ]}
      />
    </Screen>
  );
}
