import { GIFT_STAGES } from '@curbloop/domain/rewards/gift-cards';
import { useTranslation } from 'react-i18next';

import { GiftCardRow } from '../../components/gift-cards';
import { AppliedFilter, ListToolbar, PagedList } from '../../components/lists';
import { Chips, EmptyState, Row } from '../../components/ui';
import { useMe } from '../../hooks/data';

export const LIST_WIDTH = 340;

export function GiftCardFilters({ list, summary }) {
  const { t } = useTranslation();

  const { stage, batchId, q } = list.filter;

  // The counts are of all cards, so they would mislead beside a narrower list.
  const stages = Object.entries(GIFT_STAGES)
    .filter(([value]) => value === stage || summary?.[value].count > 0)
    .map(([value, label]) => ({
      value,
      label: t(label),
      count: batchId || q ? undefined : summary?.[value].count,
    }));

  return (
    <ListToolbar
      list={list}
      listWidth={LIST_WIDTH}
      placeholder={t('Code, name or email')}
    >
      <Chips
        label={t('Status')}
        options={[{ value: undefined, label: t('All') }, ...stages]}
        value={stage}
        onChange={(value) => list.change({ stage: value })}
      />
    </ListToolbar>
  );
}

export function GiftCardList({ query, list, openId, onOpen }) {
  const { t } = useTranslation();
  const { timeZone } = useMe().company;

  return (
    <PagedList
      key={JSON.stringify(list.filter)}
      query={query}
      label={t('Gift cards')}
      header={
        list.filter.batchId && (
          <Row>
            <AppliedFilter
              icon="cards-outline"
              label={query.items[0]?.batchName ?? t('Batch')}
              onRemove={() => list.change({ batchId: undefined })}
            />
          </Row>
        )
      }
      renderItem={({ item }) => (
        <GiftCardRow
          giftCard={item}
          timeZone={timeZone}
          selected={item.id === openId}
          onPress={() => onOpen(item)}
        />
      )}
      empty={
        <EmptyState
          icon="text-box-search-outline"
          title={t('No gift cards match')}
          message={t("Try a code's last four characters, or another filter.")}
          action={{ label: t('Show all gift cards'), onPress: list.clear }}
        />
      }
    />
  );
}
