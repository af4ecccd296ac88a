import {
  BATCH_AUDIENCES,
  statusOf,
} from '@curbloop/domain/campaigns/postcards';
import { batchInput } from '@curbloop/domain/schemas/campaigns';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeCards, describeReach } from '../../../components/campaigns';
import {
  Banner,
  ChipsField,
  FormSheet,
  NumberField,
  QueryState,
  Skeleton,
  SwitchField,
  Text,
} from '../../../components/ui';
import { useBatchPreview, useCreateBatch } from '../../../hooks/campaigns';
import { useFormat } from '../../../hooks/data';
import { useFormField, useZodForm } from '../../../hooks/ui';
import { optionsOf } from '../../../utils/optionsOf';
import { AudienceFields, filterFor } from '../AudienceFields';

/** 100, 250, 500 and 1,000 feet. */
const REACHES = [30, 76, 152, 305];

const USUAL_BATCH = 500;

function CardCount({ count, hasMore, isNeighbors, onAddAddresses }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (count === 0 && isNeighbors) {
    return (
      <Banner
        tone="warning"
        title={t('No neighbors found')}
        message={t(
          "They come from your town's address file. Import one, or try a longer distance.",
        )}
        action={{ label: t('Open address files'), onPress: onAddAddresses }}
      />
    );
  }

  const who = isNeighbors
    ? t("The nearest homes in your zones that aren't on your customer list.")
    : t('One for each home.');

  return (
    <Banner
      tone={count > 0 ? 'info' : 'warning'}
      icon="mailbox-outline"
      title={describeCards(count, t, format)}
      message={hasMore ? `${who} ${t('The limit leaves some out.')}` : who}
    />
  );
}

function BatchFields({ form, onAddAddresses }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;

  const audience = useWatch({ control, name: 'audience' });
  const filter = useFormField(control, 'filter');
  const preview = useBatchPreview(form);
  const isNeighbors = audience === 'neighbors';

  return (
    <>
      <ChipsField
        control={control}
        name="audience"
        label={t('Mail it to')}
        options={optionsOf(BATCH_AUDIENCES, t)}
        onChange={(chosen) =>
          filter.onChange(filterFor(statusOf(chosen), filter.value))
        }
      />

      {isNeighbors && (
        <ChipsField
          control={control}
          name="metres"
          label={t('How near to an active customer')}
          options={REACHES.map((value) => ({
            value,
            label: describeReach(value, t, format),
          }))}
        />
      )}

      <NumberField
        control={control}
        name="maxCards"
        label={t('Most cards to print')}
        hint={t('Up to 10,000 a batch.')}
      />

      <SwitchField
        control={control}
        name="skipMailed"
        label={t('Leave out homes mailed in the last 90 days')}
      />

      {preview && (
        <QueryState query={preview} skeleton={<Skeleton height={72} />} compact>
          {(found) => (
            <CardCount
              {...found}
              isNeighbors={isNeighbors}
              onAddAddresses={onAddAddresses}
            />
          )}
        </QueryState>
      )}

      <Text variant="strong">
        {isNeighbors ? t('Only near these customers') : t('Only these people')}
      </Text>
      <AudienceFields
        status={statusOf(audience)}
        filter={filter.value}
        onChange={filter.onChange}
      />
    </>
  );
}

export function BatchSheet({ campaign, visible, onClose, onMade }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = useCreateBatch();

  const form = useZodForm(batchInput, {
    ...batchInput.parse({ audience: 'neighbors' }),
    filter: campaign.audienceFilter,
    maxCards: USUAL_BATCH,
  });

  function openAddressFiles() {
    onClose();
    navigation.navigate('Addresses');
  }

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      title={t('New batch')}
      submitLabel={t('Make the batch')}
      form={form}
      dirty={false}
      onSubmit={async (input) =>
        onMade(await create.mutateAsync({ ...input, campaignId: campaign.id }))
      }
    >
      <BatchFields form={form} onAddAddresses={openAddressFiles} />
    </FormSheet>
  );
}
