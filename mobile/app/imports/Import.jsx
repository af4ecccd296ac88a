import { CUSTOMER_FILE_LIMITS } from '@curbloop/domain/schemas/imports';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '../../components/imports';
import {
  Banner,
  Button,
  Card,
  IconDisc,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import {
  useImportTemplate,
  useImportWizard,
  usePickFile,
} from '../../hooks/imports';
import { CatalogFirstBanner } from '../catalog/CatalogFirstBanner';
import { EarlyVisitsCard } from './EarlyVisitsCard';
import { ImportWizard } from './ImportWizard';
import { PastImports } from './PastImports';

export function Import({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe();
  const template = useImportTemplate();
  const pickFile = usePickFile(CUSTOMER_FILE_LIMITS);

  const openImport = ({ id }) => navigation.navigate('ImportDetail', { id });
  const wizard = useImportWizard({ onImported: openImport });

  async function chooseFile() {
    const file = await pickFile();

    if (file) wizard.open(file);
  }

  if (wizard.draft) return <ImportWizard wizard={wizard} />;

  return (
    <Screen
      title={t('Import customers')}
      subtitle={t('Move in from another system')}
    >
      <CatalogFirstBanner />

      <Card gap="lg">
        <Stack align="center" gap="sm" padding="sm">
          <IconDisc icon="account-arrow-right-outline" size={72} />
          <Text variant="heading" level={2} align="center">
            {t('Bring your customer list')}
          </Text>
          <Text tone="muted" align="center">
            {t(
              'Use an export from Jobber, Housecall Pro, QuickBooks, Square or Google Contacts, or your own spreadsheet. You see a preview first, and nothing is sent or charged.',
            )}
          </Text>
        </Stack>

        {wizard.error && (
          <Banner
            tone="error"
            title={wizard.error.isRefusal && t("We couldn't use that file")}
            message={wizard.error.message}
          />
        )}

        {wizard.isBusy ? (
          <UploadProgress
            progress={wizard.progress}
            workLabel={t('Reading the file')}
          />
        ) : (
          <Stack gap="sm">
            <Button
              label={t('Choose a file')}
              icon="tray-arrow-up"
              onPress={chooseFile}
            />
            <Button
              label={t('Download a template')}
              icon="tray-arrow-down"
              variant="quiet"
              loading={template.isPending}
              onPress={() => template.mutate()}
            />
          </Stack>
        )}

        <Text variant="caption" tone="muted" align="center">
          {t('CSV or Excel (.xlsx), up to {{rows}} rows and {{megabytes}} MB', {
            rows: format.number(CUSTOMER_FILE_LIMITS.rows),
            megabytes: CUSTOMER_FILE_LIMITS.megabytes,
          })}
        </Text>
      </Card>

      {role === 'owner' && <EarlyVisitsCard />}

      <PastImports onOpen={openImport} />
    </Screen>
  );
}
