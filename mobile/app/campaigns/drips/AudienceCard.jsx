import { audienceOf, TRIGGERS } from '@curbloop/domain/campaigns/drips';
import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { Figures } from '../../../components/campaigns';
import { Card, IconButton, KeyValue } from '../../../components/ui';
import { useUpdateCampaign } from '../../../hooks/campaigns';
import { useFilterFields } from '../../../hooks/customers';
import { useDisclosure } from '../../../hooks/ui';
import { AudienceCount } from './AudienceCount';
import { SetupSheet } from './SetupSheet';

export function AudienceCard({ campaign }) {
  const { t } = useTranslation();
  const editing = useDisclosure();
  const update = useUpdateCampaign();

  const { id, trigger, status, runs } = campaign;
  const filter = audienceOf(campaign);
  const conditions = useFilterFields(filter).filter(({ name }) => filter[name]);

  return (
    <Card
      title={t('Who gets it')}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('Change who gets it')}
          onPress={editing.open}
        />
      }
    >
      <KeyValue label={t('Starts')} value={t(TRIGGERS[trigger].label)} />
      <KeyValue
        label={t('While their status is')}
        value={
          filter.status ? t(CUSTOMER_STATUSES[filter.status].label) : t('Any')
        }
      />

      {conditions.map(({ name, label, options }) => (
        <KeyValue
          key={name}
          label={label}
          value={options.find(({ value }) => value === filter[name])?.label}
        />
      ))}

      {status !== 'active' && <AudienceCount drip={campaign} />}

      {status !== 'draft' && (
        <Figures
          figures={[
            [t('In progress'), runs.running],
            [t('Finished'), runs.finished],
            [t('Stopped early'), runs.stopped],
          ]}
        />
      )}

      <SetupSheet
        campaign={campaign}
        visible={editing.visible}
        onClose={editing.close}
        onSubmit={(setup) => update.mutateAsync({ id, ...setup })}
      />
    </Card>
  );
}
