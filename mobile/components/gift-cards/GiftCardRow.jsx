import { dateIn } from '@curbloop/domain/dates';
import { dotted } from '@curbloop/domain/facts';
import { endingOf, GIFT_STAGES } from '@curbloop/domain/rewards/gift-cards';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { ListRow, Pill, Stack, Text } from '../ui';
import { KIND_ICONS, STAGE_TONES } from './looks';

/** The best name that we have for whose card it is, if any. */
export const holderOf = (card) =>
  card.customerName ?? card.recipientName ?? card.recipientEmail;

export function GiftCardStatus({ card: { stage } }) {
  const { t } = useTranslation();

  return <Pill tone={STAGE_TONES[stage]} label={t(GIFT_STAGES[stage])} />;
}

export function GiftCardRow({ giftCard, timeZone, ...row }) {
  const format = useFormat();
  const { isNarrow } = useLayout();
  const { code, kind, stage, balanceCents, batchName, createdAt } = giftCard;

  const holder = holderOf(giftCard);
  const ending = `•••• ${endingOf(code)}`;
  const date = format.date(dateIn(new Date(createdAt), timeZone), 'short');

  return (
    <ListRow
      {...row}
      card
      icon={isNarrow ? undefined : KIND_ICONS[kind]}
      tone={STAGE_TONES[stage]}
      title={holder ?? ending}
      hint={holder ? dotted(ending, date) : (batchName ?? date)}
      lines={1}
      trailing={
        <Stack gap="xs" align="end">
          <Text variant="strong">{format.money(balanceCents)}</Text>
          <GiftCardStatus card={giftCard} />
        </Stack>
      }
    />
  );
}
