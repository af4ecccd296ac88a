import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner, KeyValue } from '../ui';

export function AddressFileResult({ result, onDismiss }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { imported, pinsMoved, skippedAs } = result;

  const counts = [
    [t('Customer pins improved'), pinsMoved],
    [t('Left out: other ZIP codes'), skippedAs.elsewhere],
    [t('Left out: same building'), skippedAs.repeated],
    [t('Left out: incomplete rows'), skippedAs.unusable],
  ].filter(([, count]) => count > 0);

  return (
    <Banner
      tone="success"
      title={t('{{number}} addresses imported', {
        count: imported,
        number: format.number(imported),
        defaultValue_one: '{{number}} address imported',
      })}
      onDismiss={onDismiss}
    >
      {counts.map(([label, count]) => (
        <KeyValue key={label} label={label} value={format.number(count)} />
      ))}
    </Banner>
  );
}
