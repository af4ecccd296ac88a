import { isGoodRating } from '@curbloop/domain/onboarding/checklist';
import { commentInput } from '@curbloop/domain/schemas/onboarding';
import { useTranslation } from 'react-i18next';

import { Stars } from '../../components/onboarding';
import { PhotoGrid } from '../../components/photos';
import {
  Card,
  EmptyState,
  Form,
  QueryState,
  Screen,
  Text,
  TextField,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useLeaveGuard } from '../../hooks/navigation';
import { useOwnChecklist, useRate } from '../../hooks/onboarding';
import { useToast, useZodForm } from '../../hooks/ui';
import { ReferralLinkCard } from '../referrals/ReferralLinkCard';

function WhatWentWrong({ checklist: { customerId, rating, ratingComment } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const rate = useRate();
  const form = useZodForm(commentInput, { comment: ratingComment ?? '' });

  useLeaveGuard(form.isDirty);

  async function send({ comment }) {
    await rate.mutateAsync({ customerId, rating, comment });

    form.reset(form.getValues());
    toast.success(t('Sent to the office'));
  }

  return (
    <Card
      title={t("We're sorry about that")}
      subtitle={t('The office has been told, so that they can put it right.')}
    >
      <Form form={form} onSubmit={send} submitLabel={t('Send')}>
        <TextField
          multiline
          control={form.control}
          name="comment"
          label={t('What went wrong?')}
        />
      </Form>
    </Card>
  );
}

function Review({ checklist }) {
  const { t } = useTranslation();
  const rate = useRate();
  const { customerId, firstClean, rating } = checklist;

  const photos = firstClean.photos.map(({ url, isBefore }) => {
    const label = isBefore ? t('Before') : t('After');

    return { uri: url, label, caption: label };
  });

  return (
    <>
      <Card gap="lg">
        <PhotoGrid photos={photos} minWidth={110} maxColumns={2} />

        <Text variant="heading" level={2} align="center" aria-live="polite">
          {rating ? t('Thanks for telling us') : t('How did we do?')}
        </Text>
        <Stars
          value={rate.isPending ? rate.variables.rating : rating}
          onChange={(stars) => rate.mutate({ customerId, rating: stars })}
        />
      </Card>

      {rating &&
        (isGoodRating(rating) ? (
          <ReferralLinkCard
            hint={t(
              'Know a neighbor who would like this? Here is your own link.',
            )}
          />
        ) : (
          <WhatWentWrong checklist={checklist} />
        ))}
    </>
  );
}

export function FirstClean() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useOwnChecklist();
  const date = query.data?.firstClean?.date;

  return (
    <Screen
      title={t('Your first clean')}
      subtitle={date && format.dateLabel(date)}
    >
      <QueryState query={query}>
        {(checklist) =>
          checklist.firstClean ? (
            <Review checklist={checklist} />
          ) : (
            <EmptyState
              icon="star-outline"
              title={t('Nothing to rate yet')}
              message={t('The photos will be here after your first clean.')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
