import { payDetailRoutes } from '@flexshift/contract/pay-details';
import type { ReactNode } from 'react';
import { BankSection } from '@/components/pay-details/BankSection';
import { PensionSection } from '@/components/pay-details/PensionSection';
import { TaxSection } from '@/components/pay-details/TaxSection';
import { IconLine, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function PayDetailsScreen(): ReactNode {
  const query = useApiQuery(payDetailRoutes.get, {}, { isPrivate: true });
  return (
    <Screen title="Pay details">
      <QueryView query={query} loading="Loading your pay details…">
        {(details) => (
          <>
            <IconLine icon="lock">
              Your bank details, P45 and National Insurance number are stored encrypted.
            </IconLine>
            <BankSection details={details} />
            <TaxSection details={details} />
            <PensionSection details={details} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
