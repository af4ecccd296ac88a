import { STAGES } from '@curbloop/domain/onboarding/checklist';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import { QueueFigures, QueueRow } from '../../components/onboarding';
import {
  Banner,
  BulkBar,
  Chips,
  EmptyState,
  Screen,
  SplitView,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import {
  useImportedCounts,
  useQueue,
  useQueueSummary,
  useRemind,
} from '../../hooks/onboarding';
import { useLayout } from '../../hooks/ui';
import { toggled } from '../../utils/toggled';
import { NewCustomer } from './NewCustomer';
import { useFollowUp } from './useFollowUp';

function StageChips({ counts, stage, onChange }) {
  const { t } = useTranslation();
  const { complete, snoozed, ...open } = counts ?? {};

  const options = [
    {
      value: undefined,
      label: t('All'),
      count: counts && Object.values(open).reduce((sum, count) => sum + count),
    },
    ...Object.entries(STAGES).map(([value, { label }]) => ({
      value,
      label: t(label),
      count: counts?.[value],
    })),
    { value: 'snoozed', label: t('Snoozed'), count: snoozed },
  ];

  return (
    <Chips
      label={t('Stage')}
      options={options}
      value={stage}
      onChange={onChange}
    />
  );
}

function ImportedBanner({ onOpen }) {
  const { t } = useTranslation();
  const { untold = 0, waiting = 0 } = useImportedCounts().data ?? {};

  if (untold + waiting === 0) return null;

  return (
    <Banner
      icon="account-arrow-right-outline"
      message={t('{{count}} imported customers have no card', {
        count: untold + waiting,
        defaultValue_one: '{{count}} imported customer has no card',
      })}
      action={{ label: t('See who'), onPress: onOpen }}
    />
  );
}

export function Onboarding({ route, navigation }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const { isWide } = useLayout();
  const { stage, customerId } = route.params ?? {};
  const queue = useQueue(stage);
  const summary = useQueueSummary().data;
  const followUp = useFollowUp();
  const remind = useRemind();
  const [picked, setPicked] = useState(null);

  const remindable = queue.items
    .filter((entry) => entry.canBeReminded)
    .map(({ id }) => id);

  const topId = !queue.isPlaceholderData && queue.items[0]?.id;

  useEffect(() => {
    if (isWide && topId && !customerId)
      navigation.setParams({ customerId: topId });
  }, [isWide, topId, customerId, navigation]);

  const open = (params) =>
    isWide
      ? navigation.setParams(params)
      : navigation.navigate('NewCustomer', params);

  function showStage(next) {
    setPicked(null);
    navigation.setParams({ stage: next, customerId: undefined });
  }

  const renderItem = ({ item }) => (
    <QueueRow
      entry={item}
      isOpen={isWide && !picked && item.id === customerId}
      picking={
        picked &&
        item.canBeReminded && {
          isPicked: picked.includes(item.id),
          toggle: () => setPicked(toggled(picked, item.id)),
        }
      }
      actions={followUp.actionsFor(item)}
      onOpen={() => open({ customerId: item.id })}
      onFix={(fix) => open({ customerId: item.id, fix })}
    />
  );

  return (
    <Screen
      title={t('Onboarding')}
      subtitle={t('The last 90 days')}
      width="wide"
      scroll={false}
      header={<QueueFigures summary={summary} />}
      actions={
        !picked &&
        remindable.length > 1 && (
          <HeaderButton
            variant="onHeader"
            icon="email-multiple-outline"
            label={t('Remind several')}
            onPress={() => setPicked(remindable)}
          />
        )
      }
      footer={
        picked && (
          <BulkBar
            count={picked.length}
            onClear={() => setPicked(null)}
            actions={[
              {
                label: t('Send reminders'),
                variant: 'filled',
                disabled: picked.length === 0,
                loading: remind.isPending,
                onPress: () =>
                  remind.mutate(picked, { onSuccess: () => setPicked(null) }),
              },
            ]}
          />
        )
      }
    >
      <StageChips counts={summary?.counts} stage={stage} onChange={showStage} />

      <SplitView
        listWidth={460}
        isEmpty={queue.isEmpty}
        list={
          <PagedList
            label={t('New customers')}
            query={queue}
            renderItem={renderItem}
            header={
              services.billing &&
              !stage && (
                <ImportedBanner
                  onOpen={() => navigation.navigate('ImportedCustomers')}
                />
              )
            }
            empty={
              <EmptyState
                icon="clipboard-check-outline"
                title={
                  stage ? t('Nobody is at this stage') : t('Nobody is waiting')
                }
                message={t(
                  'New customers stay here until their first visit is done and paid.',
                )}
                action={
                  !stage && {
                    label: t('Take a phone order'),
                    onPress: () => navigation.navigate('PhoneOrder'),
                  }
                }
              />
            }
          />
        }
        detail={customerId && <NewCustomer key={customerId} route={route} />}
        placeholder={
          <EmptyState
            compact
            icon="clipboard-list-outline"
            message={t("A new customer's checklist shows here.")}
          />
        }
      />

      {followUp.sheet}
    </Screen>
  );
}
