import { isServed } from '@curbloop/domain/customers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/ui';
import { useChecklist } from '../../hooks/onboarding';
import { ChecklistCard } from './ChecklistCard';

function FoldingChecklist({ checklist }) {
  const { t } = useTranslation();
  const [fixing, setFixing] = useState();
  const [isFolded, setFolded] = useState(
    !checklist.isNew || checklist.stage === 'complete',
  );

  return (
    <ChecklistCard
      title={t('Onboarding')}
      checklist={checklist}
      fixing={fixing}
      onFix={setFixing}
      isFolded={isFolded}
      onFold={() => setFolded(!isFolded)}
    />
  );
}

function Panel({ customerId }) {
  return (
    <QueryState query={useChecklist(customerId)} compact>
      {(checklist) => <FoldingChecklist checklist={checklist} />}
    </QueryState>
  );
}

/** The checklist on a customer's page. It starts folded unless they are new. */
export const OnboardingPanel = ({ customer }) =>
  isServed(customer) && <Panel key={customer.id} customerId={customer.id} />;
