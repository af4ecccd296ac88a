import {
  isGoodRating,
  isSettled,
  ITEMS,
} from '@curbloop/domain/onboarding/checklist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistRow, StagePill, Stars } from '../../components/onboarding';
import {
  Banner,
  Card,
  IconButton,
  Menu,
  ProgressBar,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useUnwaive } from '../../hooks/onboarding';
import { FixChoices } from './FixChoices';
import { FixSheets } from './FixSheets';
import { WaiveSheet } from './WaiveSheet';

const ALL_ITEMS = Object.keys(ITEMS);

/** `fixing` is the item whose fix is open. With `onFold`, it can be folded. */
export function ChecklistCard({
  checklist,
  title,
  fixing,
  onFix,
  isFolded,
  onFold,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const unwaive = useUnwaive();
  const [waiving, setWaiving] = useState(null);

  const { customerId, stage, states, note, rating } = checklist;
  const done = Object.values(states).filter(isSettled).length;
  const progress = t('{{done}} of {{total}} done', {
    done,
    total: ALL_ITEMS.length,
  });
  const stopFixing = () => onFix(undefined);

  return (
    <>
      <Card
        title={title}
        subtitle={progress}
        action={
          <>
            {stage && <StagePill stage={stage} />}
            {onFold && (
              <IconButton
                icon={isFolded ? 'chevron-down' : 'chevron-up'}
                label={
                  isFolded ? t('Show the checklist') : t('Hide the checklist')
                }
                onPress={onFold}
              />
            )}
          </>
        }
      >
        {!isFolded && (
          <>
            <ProgressBar value={done} max={ALL_ITEMS.length} label={progress} />

            {note && (
              <Banner
                tone="muted"
                icon="note-text-outline"
                title={`${note.by} · ${format.dateTime(note.at)}`}
                message={note.text}
              />
            )}

            {rating && (
              <Banner
                tone={isGoodRating(rating) ? 'success' : 'warning'}
                icon="comment-quote-outline"
                title={t('Their rating of the first clean')}
                message={checklist.ratingComment}
              >
                <Stars value={rating} />
              </Banner>
            )}

            <Menu plain>
              {ALL_ITEMS.map((item) => (
                <ChecklistRow
                  key={item}
                  item={item}
                  checklist={checklist}
                  onFix={() => onFix(item)}
                  onWaive={() => setWaiving(item)}
                  onUnwaive={() => unwaive.mutate({ customerId, item })}
                />
              ))}
            </Menu>
          </>
        )}
      </Card>

      <FixSheets checklist={checklist} fixing={fixing} onClose={stopFixing} />
      {waiving && (
        <WaiveSheet
          checklist={checklist}
          item={waiving}
          onClose={() => setWaiving(null)}
        />
      )}
      <FixChoices
        checklist={checklist}
        fixing={fixing}
        onWaive={setWaiving}
        onClose={stopFixing}
      />
    </>
  );
}
