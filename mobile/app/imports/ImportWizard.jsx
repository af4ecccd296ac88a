import { msg } from '@curbloop/domain/language';
import { missingColumn } from '@curbloop/domain/schemas/imports';
import { useTranslation } from 'react-i18next';

import {
  ColumnsStep,
  DefaultsStep,
  ReviewStep,
  UploadProgress,
} from '../../components/imports';
import {
  Banner,
  Button,
  QueryState,
  Screen,
  Stack,
  WizardSteps,
} from '../../components/ui';
import { usePlans, useZones } from '../../hooks/catalog';
import { useToday } from '../../hooks/data';
import { IMPORT_STEPS, useProblemRows } from '../../hooks/imports';

const TITLES = [
  msg('Check the columns'),
  msg('Choose defaults'),
  msg('Preview the import'),
];

function NextButton({ wizard }) {
  const { t } = useTranslation();
  const { step, columns, defaults, result } = wizard.draft;

  if (step === IMPORT_STEPS.columns) {
    return (
      <Button
        label={t('Continue')}
        disabled={Boolean(missingColumn(columns.map(({ field }) => field)))}
        onPress={() => wizard.goTo(IMPORT_STEPS.defaults)}
      />
    );
  }

  if (step === IMPORT_STEPS.defaults) {
    return (
      <Button
        label={t('Preview')}
        disabled={!defaults.goLiveDate}
        onPress={wizard.review}
      />
    );
  }

  const count = result.created + result.updated;

  return count > 0 ? (
    <Button
      label={t('Import {{count}} customers', {
        count,
        defaultValue_one: 'Import {{count}} customer',
      })}
      onPress={wizard.finish}
    />
  ) : (
    <Button
      label={t('Choose another file')}
      variant="outline"
      onPress={wizard.close}
    />
  );
}

export function ImportWizard({ wizard }) {
  const { t } = useTranslation();
  const today = useToday();
  const plans = usePlans({ archived: false });
  const zones = useZones({ archived: false });
  const problemRows = useProblemRows();
  const { draft, error, isBusy, change, goTo } = wizard;
  const { step } = draft;

  const footer = (
    <Stack>
      {error && <Banner tone="error" message={error.message} />}
      {isBusy ? (
        <UploadProgress
          progress={wizard.progress}
          workLabel={
            step === IMPORT_STEPS.review
              ? t('Adding customers')
              : t('Checking every row')
          }
        />
      ) : (
        <NextButton wizard={wizard} />
      )}
    </Stack>
  );

  const goBack = () =>
    step === IMPORT_STEPS.columns ? wizard.close() : goTo(step - 1);

  return (
    <Screen
      key={step}
      centered
      title={t(TITLES[step])}
      subtitle={draft.file.name}
      header={
        <WizardSteps
          steps={[t('Columns'), t('Defaults'), t('Preview')]}
          current={step}
          onSelect={isBusy ? undefined : goTo}
        />
      }
      onBack={isBusy ? null : goBack}
      footer={footer}
    >
      {step === IMPORT_STEPS.columns && (
        <ColumnsStep
          columns={draft.columns}
          product={draft.product}
          onChange={(columns) => change({ columns })}
        />
      )}

      {step === IMPORT_STEPS.defaults && (
        <QueryState query={plans}>
          {({ items }) => (
            <DefaultsStep
              defaults={draft.defaults}
              plans={items}
              zones={zones.data?.items ?? []}
              today={today}
              onChange={(defaults) => change({ defaults })}
            />
          )}
        </QueryState>
      )}

      {step === IMPORT_STEPS.review && (
        <ReviewStep
          result={draft.result}
          onDownloadProblems={() => problemRows.mutate(draft.result)}
        />
      )}
    </Screen>
  );
}
