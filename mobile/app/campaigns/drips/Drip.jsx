import { MAX_STEPS, TRIGGERS } from '@curbloop/domain/campaigns/drips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DripStatus, StepList } from '../../../components/campaigns';
import {
  Banner,
  Button,
  Card,
  Columns,
  EmptyState,
  Screen,
} from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { newId } from '../../../utils/newId';
import { CampaignMenu } from '../CampaignMenu';
import { PostalAddressBanner } from '../PostalAddressBanner';
import { AudienceCard } from './AudienceCard';
import { OutcomesSheet } from './OutcomesSheet';
import { StartStop } from './StartStop';
import { StepSheet } from './StepSheet';

const USUAL_GAP_DAYS = 7;

const stepAfter = (last) => ({
  id: newId(),
  delayDays: last ? last.delayDays + USUAL_GAP_DAYS : 0,
  channel: 'email',
  template: '',
});

export function Drip({ campaign }) {
  const { t } = useTranslation();
  const { company, services } = useMe();
  const [edited, setEdited] = useState(null);
  const [inspectedId, setInspectedId] = useState(null);

  const { name, trigger, status, steps } = campaign;
  const inspected = steps.find(({ id }) => id === inspectedId);
  const uses = (channel) => steps.some((step) => step.channel === channel);

  return (
    <Screen
      title={name}
      subtitle={t(TRIGGERS[trigger].label)}
      width="wide"
      actions={<CampaignMenu campaign={campaign} />}
      footer={<StartStop campaign={campaign} />}
    >
      {uses('email') && (
        <PostalAddressBanner
          message={t(
            'Marketing email should say where your company gets mail.',
          )}
        />
      )}
      {uses('sms') && !services.sms && (
        <Banner
          tone="warning"
          message={t("Texting isn't connected, so text steps are skipped.")}
        />
      )}

      <Columns weights={[3, 2]}>
        <Card
          title={t('Steps')}
          action={<DripStatus status={status} />}
          gap="lg"
        >
          {steps.length > 0 ? (
            <StepList
              campaign={campaign}
              companyName={company.name}
              onEdit={setEdited}
              onShowOutcomes={({ id }) => setInspectedId(id)}
            />
          ) : (
            <EmptyState
              compact
              icon="email-edit-outline"
              title={t('Write the first message')}
              message={t(
                'Each step is an email or a text, on a day you choose.',
              )}
            />
          )}

          {steps.length < MAX_STEPS && (
            <Button
              variant="tinted"
              icon="plus"
              label={t('Add a step')}
              onPress={() => setEdited(stepAfter(steps.at(-1)))}
            />
          )}
        </Card>

        <AudienceCard campaign={campaign} />
      </Columns>

      {edited && (
        <StepSheet
          campaign={campaign}
          step={edited}
          onClose={() => setEdited(null)}
        />
      )}
      {inspected && (
        <OutcomesSheet
          campaignId={campaign.id}
          step={inspected}
          onClose={() => setInspectedId(null)}
        />
      )}
    </Screen>
  );
}
