import { STAGES } from '@curbloop/domain/onboarding/checklist';
import { useTranslation } from 'react-i18next';

import { Pill } from '../ui';
import { STAGE_TONES } from './looks';

export function StagePill({ stage }) {
  const { t } = useTranslation();

  return (
    <Pill
      label={t(STAGES[stage].label)}
      tone={STAGE_TONES[stage]}
      icon={stage === 'complete' ? 'check' : undefined}
    />
  );
}
