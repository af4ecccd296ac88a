import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../components/billing';
import { BatchCard, BatchSheet } from '../../components/gift-cards';
import { PagedList } from '../../components/lists';
import { HeaderButton } from '../../components/navigation';
import { EmptyState, Screen } from '../../components/ui';
import {
  useBatch,
  useBatches,
  useIssueBatch,
  useVoidBatch,
} from '../../hooks/gift-cards';
import { useDisclosure } from '../../hooks/ui';
import { CardsPrintSheet } from './CardsPrintSheet';

function PrintBatch({ batch, onClose }) {
  const { data, error, refetch } = useBatch(batch.id);

  return (
    <CardsPrintSheet
      title={batch.name}
      cards={data?.cards}
      error={error}
      onRetry={refetch}
      onClose={onClose}
    />
  );
}

function VoidBatch({ batch, onClose }) {
  const { t } = useTranslation();
  const voidBatch = useVoidBatch(batch.id);

  return (
    <ReasonSheet
      title={t('Void {{count}} cards?', {
        count: batch.stockCount,
        defaultValue_one: 'Void {{count}} card?',
      })}
      message={
        batch.startsInactive
          ? t(
              'Their codes stop working for good. The cards that you sold stay as they are.',
            )
          : t(
              'Their codes stop working for good, including any that you have sold or given away.',
            )
      }
      submitLabel={t('Void cards')}
      onSubmit={voidBatch.mutateAsync}
      onClose={onClose}
    />
  );
}

export function PrintedCards({ navigation }) {
  const { t } = useTranslation();
  const batches = useBatches();
  const newBatch = useDisclosure();
  const [printing, setPrinting] = useState(null);
  const [voiding, setVoiding] = useState(null);

  const issue = useIssueBatch({
    onSuccess(batch) {
      newBatch.close();
      setPrinting(batch);
    },
  });

  const add = { label: t('New batch'), icon: 'plus', onPress: newBatch.open };

  return (
    <Screen
      title={t('Printed cards')}
      subtitle={t('Gift cards to sell in person')}
      scroll={false}
      actions={<HeaderButton {...add} />}
    >
      <PagedList
        query={batches}
        gap="md"
        label={t('Batches')}
        renderItem={({ item }) => (
          <BatchCard
            batch={item}
            onOpen={() => navigation.popTo('GiftCards', { batchId: item.id })}
            onPrint={() => setPrinting(item)}
            onVoid={() => setVoiding(item)}
          />
        )}
        empty={
          <EmptyState
            icon="cards-outline"
            title={t('No printed cards yet')}
            message={t(
              'Each card gets its own code and QR code, ten to a sheet.',
            )}
            action={{ ...add, label: t('Make a batch') }}
          />
        }
      />

      {newBatch.visible && (
        <BatchSheet onSubmit={issue.mutateAsync} onClose={newBatch.close} />
      )}
      {printing && (
        <PrintBatch batch={printing} onClose={() => setPrinting(null)} />
      )}
      {voiding && (
        <VoidBatch batch={voiding} onClose={() => setVoiding(null)} />
      )}
    </Screen>
  );
}
