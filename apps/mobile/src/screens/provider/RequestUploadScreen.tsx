import { MAX_UPLOAD_ROWS, requestRoutes } from '@flexshift/contract/requests';
import { formatCount } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { CsvImport } from '@/components/files/CsvImport';
import { ActionButton, Screen, Text } from '@/components/ui';

const columns = [
  { name: 'Site', example: 'Leeds Depot', hint: 'Its name or postcode' },
  { name: 'Role', example: 'Warehouse operative' },
  { name: 'Date', example: '13/02/2027' },
  { name: 'Start', example: '20:00' },
  { name: 'End', example: '08:00', hint: 'An earlier time means the next day' },
  { name: 'Headcount', example: '4' },
  { name: 'Break minutes, Urgent, Kit, Safety notes', example: 'Optional' },
];

export default function RequestUploadScreen(): ReactNode {
  return (
    <Screen title="Upload requests">
      <Text>{`Post up to ${formatCount(MAX_UPLOAD_ROWS)} shifts at once, one to a row. A row that you have already posted this way is never posted twice.`}</Text>
      <CsvImport
        route={requestRoutes.upload}
        noun="request"
        columns={columns}
        allOrNothing
        verb={{ do: 'Post', done: 'Posted' }}
      />
      <ActionButton
        route={requestRoutes.template}
        input={{}}
        label="Download the template"
        icon="download"
        variant="link"
      />
    </Screen>
  );
}
