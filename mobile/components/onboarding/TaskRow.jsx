import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, Pill } from '../ui';

/** One step of a guide. Once it is done, it no longer leads anywhere. */
export function TaskRow({ isDone, icon, title, ...open }) {
  const { t } = useTranslation();

  return isDone ? (
    <ListRow
      title={title}
      leading={<IconDisc icon="check" tone="success" size={32} solid />}
      trailing={<Pill label={t('Done')} tone="success" />}
    />
  ) : (
    <ListRow
      {...open}
      title={title}
      leading={<IconDisc icon={icon} size={32} />}
    />
  );
}
