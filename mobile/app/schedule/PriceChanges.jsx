import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import {
  Button,
  Card,
  EmptyState,
  KeyValue,
  Pill,
  QueryState,
  Screen,
} from '../../components/ui';
import { usePlans } from '../../hooks/catalog';
import { useFormat, useToday } from '../../hooks/data';
import { usePriceChanges, useWithdrawPriceChange } from '../../hooks/schedule';
import { useConfirm } from '../../hooks/ui';
import { PriceChangeSheet } from './sheets/PriceChangeSheet';

function PriceChangeCard({ change, planName }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const withdraw = useWithdrawPriceChange();
  const isComing = change.date > useToday();

  async function askToWithdraw() {
    const agreed = await confirm({
      title: t('Call off this price change?'),
      message: t('Its customers keep their prices, and are told so.'),
      confirmLabel: t('Call it off'),
      cancelLabel: t('Keep it'),
      danger: true,
    });

    if (agreed) withdraw.mutate(change.id);
  }

  return (
    <Card
      icon="tag-arrow-up-outline"
      title={planName ?? t('Plan')}
      subtitle={t('{{count}} customers', {
        count: change.customerCount,
        defaultValue_one: '{{count}} customer',
      })}
      action={
        <Pill
          tone={isComing ? 'info' : 'success'}
          label={isComing ? t('Announced') : t('In force')}
        />
      }
    >
      <KeyValue
        label={t('Starts on')}
        value={format.date(change.date, 'full')}
      />
      <KeyValue
        label={t('New price')}
        value={format.money(change.priceCents)}
      />
      <KeyValue
        label={t('Each extra bin')}
        value={format.money(change.extraBinCents)}
      />

      {isComing && (
        <Button
          size="small"
          variant="dangerOutline"
          label={t('Call it off')}
          loading={withdraw.isPending}
          onPress={askToWithdraw}
        />
      )}
    </Card>
  );
}

export function PriceChanges({ route, navigation }) {
  const { t } = useTranslation();
  const changes = usePriceChanges();
  const plansQuery = usePlans();
  const plans = plansQuery.data?.items ?? [];

  const recurring = plans.filter(({ frequency }) => frequency !== 'one_time');
  const plan = recurring.find(({ id }) => id === route.params?.planId);
  const edit = (planId) => navigation.setParams({ planId });

  const action =
    recurring.length > 0
      ? { label: t('Change a price'), onPress: () => edit(recurring[0].id) }
      : {
          label: t('Add a plan'),
          onPress: () => navigation.navigate('Plans', { add: 'plan' }),
        };

  return (
    <Screen
      title={t('Price changes')}
      subtitle={t('For existing customers')}
      onRefresh={changes.refetch}
      actions={
        changes.items.length > 0 && <HeaderButton icon="plus" {...action} />
      }
    >
      <QueryState query={changes.data ? plansQuery : changes}>
        {changes.items.map((change) => (
          <PriceChangeCard
            key={change.id}
            change={change}
            planName={plans.find(({ id }) => id === change.planId)?.name}
          />
        ))}

        {changes.items.length === 0 && (
          <EmptyState
            icon="tag-arrow-up-outline"
            title={t('Everyone pays what they signed up for')}
            message={t(
              'Editing a plan changes it for new sign-ups only. Here you give existing customers notice of a new price.',
            )}
            action={action}
          />
        )}

        <ShowMore query={changes} />
      </QueryState>

      {plan && (
        <PriceChangeSheet
          plans={recurring}
          firstPlan={plan}
          onClose={() => edit(undefined)}
        />
      )}
    </Screen>
  );
}
