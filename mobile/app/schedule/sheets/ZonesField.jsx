import { useTranslation } from 'react-i18next';

import { ChipsField } from '../../../components/ui';

/** Narrows a change to some `{id, name}` zones. There is no choice among one. */
export function ZonesField({ control, zones }) {
  const { t } = useTranslation();

  return (
    zones.length > 1 && (
      <ChipsField
        multiple
        control={control}
        name="zoneIds"
        label={t('Only these zones')}
        hint={t('Pick none to include them all.')}
        options={zones.map(({ id, name }) => ({ value: id, label: name }))}
      />
    )
  );
}
