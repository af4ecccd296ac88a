import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ListRow,
  Menu,
  Screen,
  Text,
} from '../../components/ui';
import { useCompanyExport } from '../../hooks/dashboard';

const CONTENTS = [
  {
    icon: 'account-group-outline',
    title: msg('Customers'),
    hint: msg('Details, plans, notes and consent'),
  },
  {
    icon: 'truck-outline',
    tone: 'info',
    title: msg('Visits and routes'),
    hint: msg('Past and planned, with shifts'),
  },
  {
    icon: 'receipt-text-outline',
    tone: 'warning',
    title: msg('Money'),
    hint: msg('Invoices, payments and gift cards'),
  },
  {
    icon: 'message-text-outline',
    tone: 'violet',
    title: msg('Everything else'),
    hint: msg('Messages, campaigns and settings'),
  },
];

export function ExportData() {
  const { t } = useTranslation();
  const download = useCompanyExport();

  return (
    <Screen title={t('Export your data')}>
      <Card
        title={t('All your records, in one file')}
        subtitle={t('A zip of CSV files that any spreadsheet opens')}
      >
        <Menu plain>
          {CONTENTS.map(({ title, hint, ...look }) => (
            <ListRow key={title} {...look} title={t(title)} hint={t(hint)} />
          ))}
        </Menu>

        <Button
          icon="tray-arrow-down"
          label={t('Download everything')}
          loading={download.isPending}
          onPress={() => download.mutate()}
        />

        <Text variant="caption" tone="muted" align="center" aria-live="polite">
          {download.isPending
            ? t('Years of records can take a few minutes. Keep the app open.')
            : t('Photos, passwords and sign-in codes are not included.')}
        </Text>
      </Card>

      <Banner
        tone="warning"
        icon="shield-lock-outline"
        message={t(
          "The file holds your customers' addresses and gate codes, and gift card codes. Keep it somewhere private.",
        )}
      />
    </Screen>
  );
}
