import { BILLING_MODES, FREQUENCIES } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useLayout, useTheme } from '../../hooks/ui';
import { ActionMenu, ListRow, Pill, Row, Stack, Text } from '../ui';

function CatalogRow({ record, customerCount, actions, children, ...row }) {
  const { t } = useTranslation();

  return (
    <ListRow
      {...row}
      title={record.name}
      action={
        <ActionMenu
          label={t('Actions for {{name}}', { name: record.name })}
          title={record.name}
          actions={actions}
        />
      }
    >
      <Row wrap gap="xs" style={{ marginTop: 2 }}>
        {record.archived && <Pill tone="warning" label={t('Archived')} />}

        {customerCount > 0 && (
          <Pill
            tone="brand"
            label={t('{{count}} customers', {
              count: customerCount,
              defaultValue_one: '{{count}} customer',
            })}
          />
        )}

        {children}
      </Row>
    </ListRow>
  );
}

export function PlanRow({ plan, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();

  const frequency = t(FREQUENCIES[plan.frequency].label);
  const bins = t('{{count}} bins, {{price}} per extra', {
    count: plan.binsIncluded,
    price: format.price(plan.extraBinCents),
    defaultValue_one: '{{count}} bin, {{price}} per extra',
  });
  const hint = plan.extraBinCents > 0 ? bins : t('Any number of bins');

  return (
    <CatalogRow
      {...row}
      record={plan}
      icon={isWide ? 'tag-outline' : undefined}
      tone={plan.archived ? 'muted' : 'brand'}
      hint={frequency === plan.name ? hint : `${frequency} · ${hint}`}
      value={format.price(plan.priceCents)}
      valueHint={t(BILLING_MODES[plan.billingMode].unit)}
    >
      {!plan.soldOnline && <Pill tone="muted" label={t('Office only')} />}
    </CatalogRow>
  );
}

function DayTile({ zone }) {
  const format = useFormat();
  const { tones, radius, size } = useTheme();
  const tone = zone.archived ? 'muted' : 'info';

  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size.touch,
        height: size.touch,
        borderRadius: radius.sm,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Text variant="label" tone={tone}>
        {format.weekdayLabel(zone.serviceWeekday, 'short')}
      </Text>
    </Stack>
  );
}

export function ZoneRow({ zone, driver, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <CatalogRow
      {...row}
      record={zone}
      leading={<DayTile zone={zone} />}
      hint={zone.postcodes.join(', ')}
      lines={2}
    >
      {driver && <Pill tone="muted" icon="truck-outline" label={driver.name} />}

      {zone.dailyCapacity !== null && (
        <Pill
          tone="muted"
          label={t('Up to {{number}} a day', {
            number: format.number(zone.dailyCapacity),
          })}
        />
      )}
    </CatalogRow>
  );
}
