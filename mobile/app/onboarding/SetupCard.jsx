import { msg } from '@curbloop/domain/language';
import { CUSTOMER_ITEMS } from '@curbloop/domain/onboarding/checklist';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ITEM_ICONS, Stars, TaskRow } from '../../components/onboarding';
import { Button, Card, Menu, ProgressBar } from '../../components/ui';
import { useOwnChecklist, useRate } from '../../hooks/onboarding';

const TASK_TITLES = {
  card: msg('Add a card'),
  placementNote: msg('Say where your bins will be'),
  pin: msg('Mark your home on the map'),
};

function Progress({ checklist: { states, tasks, cleanedOn, isNew } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const shown = CUSTOMER_ITEMS.filter(
    (item) => tasks.includes(item) || states[item] === 'done',
  );
  const done = shown.length - tasks.length;
  const progress = t('{{done}} of {{total}} done', {
    done,
    total: shown.length,
  });

  return (
    <Card
      title={
        isNew && !cleanedOn
          ? t('Get ready for your first clean')
          : t('Finish your account')
      }
      subtitle={progress}
    >
      <ProgressBar value={done} max={shown.length} label={progress} />

      <Menu plain>
        {shown.map((item) => (
          <TaskRow
            key={item}
            icon={ITEM_ICONS[item]}
            title={t(TASK_TITLES[item])}
            isDone={!tasks.includes(item)}
          />
        ))}
      </Menu>

      <Button
        label={t('Finish setting up')}
        onPress={() => navigation.navigate('Setup')}
      />
    </Card>
  );
}

function RatingRequest({ customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rate = useRate();

  function give(rating) {
    rate.mutate({ customerId, rating });
    navigation.navigate('FirstClean');
  }

  return (
    <Card title={t('How was your first clean?')}>
      <Stars value={0} onChange={give} />
    </Card>
  );
}

/** For the customer's home: what is left to set up, then a rating, or nothing. */
export function SetupCard() {
  const checklist = useOwnChecklist().data;

  return (
    checklist && (
      <>
        {checklist.tasks.length > 0 && <Progress checklist={checklist} />}
        {checklist.asksForRating && (
          <RatingRequest customerId={checklist.customerId} />
        )}
      </>
    )
  );
}
