import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Avatar, ListRow, Text } from '../ui';

export function ReferrerRow({ referrer, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, code, streetLine, signups, conversions, earnedCents } =
    referrer;

  const earnings = earnedCents > 0 && {
    value: format.price(earnedCents),
    valueTone: 'success',
    valueHint: t('earned'),
  };

  return (
    <ListRow
      {...row}
      {...earnings}
      card
      leading={<Avatar name={name} />}
      title={name}
      hint={dotted(code, streetLine)}
      lines={2}
    >
      <Text variant="caption" tone="muted">
        {signups === 0
          ? t('No sign-ups yet')
          : t('{{count}} sign-ups, {{conversions}} converted', {
              count: signups,
              conversions,
              defaultValue_one: '{{count}} sign-up, {{conversions}} converted',
            })}
      </Text>
    </ListRow>
  );
}
