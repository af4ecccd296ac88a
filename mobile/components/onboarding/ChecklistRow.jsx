import { PLACEMENTS } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { msg } from '@curbloop/domain/language';
import { isSettled, ITEMS } from '@curbloop/domain/onboarding/checklist';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { ActionMenu, Button, IconDisc, ListRow, Row } from '../ui';
import { ITEM_ICONS } from './looks';

const STATE_HINTS = {
  done: msg('Done'),
  unneeded: msg('Not needed'),
  queued: msg('On its way'),
  failed: msg('Not delivered. Check the address.'),
};

const OPEN_HINTS = {
  card: msg('No card yet'),
  firstVisit: msg('Nothing is booked'),
  placementNote: msg("They haven't said where"),
  welcome: msg('No email or text has reached them'),
  pin: msg('Their place on the map is a guess'),
  firstClean: msg('Still to come'),
  firstPayment: msg('Nothing paid yet'),
};

function detailOf(item, checklist, { t, format }) {
  const { customer, firstVisitDate, cleanedOn, nextVisit, stage } = checklist;

  if (item === 'firstVisit' && (cleanedOn ?? nextVisit))
    return format.dateLabel(cleanedOn ?? nextVisit);
  if (item === 'firstClean' && cleanedOn) return format.dateLabel(cleanedOn);

  if (item === 'firstClean' && stage === 'missed') {
    return t('Missed on {{date}}', {
      date: format.date(firstVisitDate, 'short'),
    });
  }

  if (item !== 'placementNote') return null;

  return dotted(
    customer.placement && t(PLACEMENTS[customer.placement].label),
    customer.placementNote,
  );
}

function iconOf(item, state) {
  if (state === 'done') return 'check';

  return isSettled(state) ? 'minus' : ITEM_ICONS[item];
}

function toneOf(item, { states, blockers }) {
  if (states[item] === 'done') return 'success';
  if (!blockers.includes(item)) return 'muted';

  return states[item] === 'failed' || item === 'firstClean'
    ? 'error'
    : 'warning';
}

export function ChecklistRow({ item, checklist, onFix, onWaive, onUnwaive }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();

  const state = checklist.states[item];
  const label = t(ITEMS[item].label);
  const waiver = state === 'waived' && checklist.waivers[item];

  const hint = waiver
    ? t('Waived by {{name}}: {{reason}}', {
        name: waiver.by,
        reason: waiver.text,
      })
    : detailOf(item, checklist, { t, format }) ||
      t(STATE_HINTS[state] ?? OPEN_HINTS[item]);

  const waiving = waiver
    ? { label: t('Take back the waiver'), icon: 'undo', onPress: onUnwaive }
    : {
        label: t('Waive'),
        hint: t('Count it as settled, with a reason'),
        icon: 'minus-circle-outline',
        onPress: onWaive,
      };

  const fixButton = checklist.blockers.includes(item) && (
    <Button
      variant="tinted"
      size="small"
      label={t('Fix')}
      aria-label={t('Fix: {{item}}', { item: label })}
      onPress={onFix}
    />
  );

  return (
    <ListRow
      title={label}
      hint={hint}
      leading={
        <IconDisc
          size={32}
          icon={iconOf(item, state)}
          tone={toneOf(item, checklist)}
          solid={state === 'done'}
        />
      }
      action={
        (waiver || !isSettled(state)) && (
          <>
            {!isNarrow && fixButton}
            <ActionMenu
              label={t('More for {{item}}', { item: label })}
              title={label}
              actions={[waiving]}
            />
          </>
        )
      }
    >
      {isNarrow && fixButton && <Row>{fixButton}</Row>}
    </ListRow>
  );
}
