import { campaignName } from '@curbloop/domain/schemas/campaigns';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenu, FormSheet, TextField } from '../../components/ui';
import {
  useCreateCampaign,
  useDeleteCampaign,
  useUpdateCampaign,
} from '../../hooks/campaigns';
import { useConfirm, useDisclosure, useZodForm } from '../../hooks/ui';

const LONGEST_NAME = campaignName.shape.name.maxLength;

/** `onDelete` comes first, so that a page can let go of unsaved changes. */
export function CampaignMenu({ campaign, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const renaming = useDisclosure();

  const { id, name, kind, status } = campaign;
  const isRunning = kind === 'drip' && status === 'active';

  const form = useZodForm(campaignName, { name });
  const create = useCreateCampaign();
  const update = useUpdateCampaign();
  const remove = useDeleteCampaign(() => navigation.goBack());

  const duplicate = () =>
    create.mutate(
      {
        ...campaign,
        name: t('Copy of {{name}}', { name }).slice(0, LONGEST_NAME),
        design: campaign.design ?? undefined,
        status: 'draft',
      },
      { onSuccess: (copy) => navigation.push('Campaign', { id: copy.id }) },
    );

  async function askToDelete() {
    const agreed = await confirm({
      title: t('Delete {{name}}?', { name }),
      message: t("Its results go with it. This can't be undone."),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (!agreed) return;

    onDelete?.();
    remove.mutate(id);
  }

  return (
    <>
      <ActionMenu
        label={t('More actions')}
        title={name}
        actions={[
          {
            label: t('Rename'),
            icon: 'pencil-outline',
            onPress: renaming.open,
          },
          { label: t('Make a copy'), icon: 'content-copy', onPress: duplicate },
          {
            label: t('Delete'),
            icon: 'trash-can-outline',
            hint: isRunning ? t('Stop the campaign before deleting it') : null,
            danger: true,
            disabled: isRunning,
            onPress: askToDelete,
          },
        ]}
      />

      <FormSheet
        visible={renaming.visible}
        onClose={renaming.close}
        title={t('Rename')}
        form={form}
        onSubmit={(values) => update.mutateAsync({ id, ...values })}
      >
        <TextField control={form.control} name="name" label={t('Name')} />
      </FormSheet>
    </>
  );
}
