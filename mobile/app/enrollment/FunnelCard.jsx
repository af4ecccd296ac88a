import { msg } from '@curbloop/domain/language';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Menu,
  ProgressBar,
  QueryState,
  Row,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useFunnel } from '../../hooks/enrollment';

const PERIODS = [7, 30, 90];

const STEP_LABELS = {
  address: msg('Opened the page'),
  plan: msg('Saw their price'),
  details: msg('Chose a plan'),
  review: msg('Gave their details'),
  done: msg('Booked'),
};

/** The sources that Curbloop puts in links itself. */
const OWN_SOURCES = new Map([
  [null, msg('Plain link')],
  ['flyer', msg('Flyer')],
  ['referral', msg('Referrals')],
  ['gift-card', msg('Gift cards')],
]);

/** An owner's "truck-qr" is "Truck QR". */
function nameSource(source, t) {
  if (OWN_SOURCES.has(source)) return t(OWN_SOURCES.get(source));

  const number = /^postcard-(\d+)$/.exec(source)?.[1];

  if (number) return t('Postcard batch {{number}}', { number });

  return source
    .replace(/[-_]+/g, ' ')
    .replace(/\bqr\b|^./g, (letters) => letters.toUpperCase());
}

function Steps({ reached }) {
  const { t } = useTranslation();
  const format = useFormat();

  return Object.entries(STEP_LABELS).map(([step, label]) => (
    <Stack key={step} gap="xs">
      <Row gap="sm" align="baseline">
        <Text flex>{t(label)}</Text>
        <Text variant="caption" tone="muted">
          {format.percent(reached[step] / reached.address, 0)}
        </Text>
        <Text variant="strong">{format.number(reached[step])}</Text>
      </Row>
      <ProgressBar
        label={t(label)}
        value={reached[step]}
        max={reached.address}
      />
    </Stack>
  ));
}

function Funnel({ funnel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState();

  const only = funnel.sources.find(({ source }) => source === picked);
  const { reached, waitlisted } = only ?? funnel;

  return (
    <>
      <Text variant="label">
        {only ? nameSource(only.source, t) : t('All sources')}
      </Text>
      <Steps reached={reached} />

      {waitlisted > 0 && (
        <Text variant="caption" tone="muted">
          {t('{{number}} joined the waitlist instead.', {
            number: format.number(waitlisted),
          })}
        </Text>
      )}

      <Divider />

      <Menu plain>
        {funnel.sources.map((each) => (
          <ListRow
            key={each.source ?? ''}
            title={nameSource(each.source, t)}
            hint={t('{{booked}} booked of {{opened}}', {
              booked: format.number(each.reached.done),
              opened: format.number(each.reached.address),
            })}
            value={format.percent(each.reached.done / each.reached.address, 0)}
            chevron={false}
            selected={each === only}
            onPress={() => setPicked(each === only ? undefined : each.source)}
          />
        ))}
      </Menu>
    </>
  );
}

export function FunnelCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState(30);
  const query = useFunnel(days);

  return (
    <Card
      title={t('Sign-up funnel')}
      action={
        <Button
          variant="quiet"
          size="small"
          label={t('See leads')}
          onPress={() => navigation.navigate('Customers', { status: 'lead' })}
        />
      }
    >
      <Segmented
        label={t('Period')}
        value={days}
        onChange={setDays}
        options={PERIODS.map((value) => ({
          value,
          label: t('{{number}} days', { number: value }),
        }))}
      />

      <QueryState query={query} compact>
        {(funnel) =>
          funnel.sources.length > 0 ? (
            <Funnel funnel={funnel} />
          ) : (
            <EmptyState
              compact
              icon="filter-outline"
              title={t('No visitors in this period')}
              message={t('Share your link, and see here how far people get.')}
            />
          )
        }
      </QueryState>
    </Card>
  );
}
