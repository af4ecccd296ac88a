import { useTranslation } from 'react-i18next';

import { CLOSURE_KINDS } from '../../components/schedule';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Menu,
  QueryState,
  Text,
} from '../../components/ui';
import { useZones } from '../../hooks/catalog';
import { useFormat, useToday } from '../../hooks/data';
import { useClosures, useRemoveClosure } from '../../hooks/schedule';
import { useConfirm, useDisclosure } from '../../hooks/ui';
import { ClosureSheet } from './sheets/ClosureSheet';

function ClosureRow({
  closure: { id, name, kind, fromDate, toDate, zoneIds },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const remove = useRemoveClosure();
  const zones = useZones().data?.items.filter((zone) =>
    zoneIds?.includes(zone.id),
  );
  const { label, icon, tone } = CLOSURE_KINDS[kind];

  const days = [...new Set([fromDate, toDate])].map((date) =>
    format.date(date, 'short'),
  );
  const facts = [
    days.join(' – '),
    t(label),
    zones?.map((zone) => zone.name).join(', '),
  ];

  async function askToRemove() {
    const agreed = await confirm({
      title: t('Remove {{name}}?', { name }),
      message: t(
        'Its visits go back to their usual days, and those customers are told.',
      ),
      confirmLabel: t('Remove'),
      danger: true,
    });

    if (agreed) remove.mutate(id);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name}
      hint={facts.filter(Boolean).join('\n')}
      action={
        <IconButton
          icon="close"
          label={t('Remove {{name}}', { name })}
          loading={remove.isPending}
          onPress={askToRemove}
        />
      }
    />
  );
}

export function ClosuresCard({ date }) {
  const { t } = useTranslation();
  const today = useToday();
  const closures = useClosures();
  const adding = useDisclosure();
  const coming = closures.data?.items
    .filter(({ toDate }) => toDate >= today)
    .reverse();

  return (
    <Card title={t('Closures')}>
      <QueryState query={closures} compact>
        {() =>
          coming.length === 0 ? (
            <Text tone="muted">
              {t('Run a holiday week a day late, or shut down for the winter.')}
            </Text>
          ) : (
            <Menu plain>
              {coming.map((closure) => (
                <ClosureRow key={closure.id} closure={closure} />
              ))}
            </Menu>
          )
        }
      </QueryState>

      <Button
        size="small"
        variant="tinted"
        icon="plus"
        label={t('Add a closure')}
        onPress={adding.open}
      />

      {adding.visible && <ClosureSheet date={date} onClose={adding.close} />}
    </Card>
  );
}
