import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/navigation';
import { ActionMenu, Button } from '../../components/ui';
import { useExportCustomers } from '../../hooks/customers';
import { useLayout } from '../../hooks/ui';
import { openPath } from '../../stores/destination';

/** The buttons in the header of the customer list. */
export function ListActions({ filter, hasRows, selection, onAdd, onImport }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const exportCustomers = useExportCustomers();

  if (selection.isPicking) {
    return (
      <Button
        size="small"
        variant="onHeader"
        label={selection.isEveryone ? t('Select none') : t('Select all')}
        onPress={selection.isEveryone ? selection.pickNone : selection.pickAll}
      />
    );
  }

  const add = { label: t('Add customer'), icon: 'plus', onPress: onAdd };
  const select = {
    label: t('Select'),
    icon: 'checkbox-multiple-marked-outline',
    onPress: selection.pickNone,
  };

  return (
    <>
      {hasRows && isWide && (
        <Button size="small" variant="onHeader" {...select} />
      )}
      <HeaderButton {...add} />

      <ActionMenu
        label={t('More for this list')}
        title={t('Customers')}
        actions={[
          hasRows &&
            !isWide && {
              ...select,
              hint: t('Tag, message or export several at once'),
            },
          {
            label: t('Take a phone order'),
            hint: t('Quote a price and a date, then book it'),
            icon: 'phone-plus-outline',
            onPress: () => openPath('/phone-order'),
          },
          hasRows && {
            label: t('Export this list'),
            hint: t('As a spreadsheet'),
            icon: 'tray-arrow-down',
            onPress: () => exportCustomers.mutate({ filter }),
          },
          {
            label: t('Import customers'),
            hint: t('From a spreadsheet or another app'),
            icon: 'tray-arrow-up',
            onPress: onImport,
          },
        ]}
      />
    </>
  );
}
