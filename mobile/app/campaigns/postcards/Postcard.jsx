import { msg } from '@curbloop/domain/language';
import { designInput } from '@curbloop/domain/schemas/campaigns';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chips, Row, Screen } from '../../../components/ui';
import { useUpdateCampaign } from '../../../hooks/campaigns';
import { usePhotoUpload } from '../../../hooks/files';
import { useLeaveGuard } from '../../../hooks/navigation';
import { useDisclosure, useLayout, useZodForm } from '../../../hooks/ui';
import { CampaignMenu } from '../CampaignMenu';
import { PostalAddressBanner } from '../PostalAddressBanner';
import { Batches } from './Batches';
import { BatchPrintSheet } from './BatchPrintSheet';
import { BatchSheet } from './BatchSheet';
import { Designer } from './Designer';

export function Postcard({ campaign }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const navigation = useNavigation();
  const tab = useRoute().params.tab === 'batches' ? 'batches' : 'design';

  const form = useZodForm(designInput, campaign.design);
  const update = useUpdateCampaign(msg('Design saved'));
  const upload = usePhotoUpload();
  const newBatch = useDisclosure();
  const [printed, setPrinted] = useState(null);

  useLeaveGuard(form.isDirty);

  async function save(design) {
    const saved = await update.mutateAsync({ id: campaign.id, design });

    form.reset(saved.design);
  }

  // What gets printed is the saved design, so edits are saved on the way there.
  const saveThen = (carryOn) =>
    form.submit(async (design) => {
      if (form.isDirty) await save(design);

      carryOn();
    })();

  function showNewBatch(batch) {
    navigation.setParams({ tab: 'batches' });
    setPrinted(batch);
  }

  return (
    <Screen
      title={campaign.name}
      width="wide"
      actions={<CampaignMenu campaign={campaign} onDelete={form.restart} />}
      header={
        <Chips
          label={t('Postcard')}
          options={[
            { value: 'design', label: t('Design') },
            {
              value: 'batches',
              label: t('Batches'),
              count: campaign.batches.length,
            },
          ]}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      }
      footer={
        <>
          {form.formError && <Banner tone="error" message={form.formError} />}

          <Row justify="end">
            {form.isDirty && (
              <Button
                variant="outline"
                label={t('Save design')}
                flex={!isWide}
                loading={form.isSubmitting}
                onPress={form.submit(save)}
              />
            )}
            <Button
              icon="mailbox-outline"
              label={t('New batch')}
              flex={!isWide}
              onPress={() => saveThen(newBatch.open)}
            />
          </Row>
        </>
      }
    >
      <PostalAddressBanner
        message={t('Your cards have no return address yet.')}
      />

      {tab === 'design' ? (
        <Designer campaign={campaign} form={form} upload={upload} />
      ) : (
        <Batches
          batches={campaign.batches}
          onPrint={(batch) => saveThen(() => setPrinted(batch))}
        />
      )}

      <BatchSheet
        campaign={campaign}
        visible={newBatch.visible}
        onClose={newBatch.close}
        onMade={showNewBatch}
      />

      {printed && (
        <BatchPrintSheet
          campaign={campaign}
          batch={printed}
          onClose={() => setPrinted(null)}
        />
      )}
    </Screen>
  );
}
