import { dotted } from '@curbloop/domain/facts';
import { isOpen, JOB_KINDS } from '@curbloop/domain/schedule/jobs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useVisitWords,
  VisitFacts,
  VisitPhotos,
} from '../../components/schedule';
import {
  Avatar,
  Card,
  ListRow,
  Menu,
  Pill,
  QueryState,
  Screen,
  Timeline,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useJob } from '../../hooks/schedule';
import { VisitActions } from './VisitActions';

function Links({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer } = job;

  return (
    <Menu>
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        hint={customer.address}
        onPress={() => navigation.navigate('Customer', { id: customer.id })}
      />

      {(job.routeId || isOpen(job)) && (
        <ListRow
          icon="map-marker-path"
          tone="info"
          title={
            job.routeId
              ? t('Stop {{number}} on its route', { number: job.sequence })
              : t('Not on a route yet')
          }
          hint={t("Open that day's routes")}
          onPress={() => navigation.navigate('Routes', { date: job.date })}
        />
      )}

      {(job.status === 'done' || job.skipFeeCents > 0 || job.reopenedAt) && (
        <ListRow
          icon="receipt-text-outline"
          tone="violet"
          title={t('Invoices')}
          hint={t('What this customer was billed')}
          onPress={() =>
            navigation.navigate('Billing', { customerId: customer.id })
          }
        />
      )}
    </Menu>
  );
}

function Details({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, pill } = useVisitWords(job);

  const history = job.history.map(({ id, text, actorName, createdAt }) => ({
    id,
    icon: 'history',
    tone: 'muted',
    title: text,
    time: dotted(actorName, format.dateTime(createdAt)),
  }));

  return (
    <>
      <Card
        title={day}
        subtitle={job.isFirst ? t('First visit') : t(JOB_KINDS[job.kind])}
        action={<Pill {...pill} />}
      >
        <VisitFacts job={job} />
        <VisitActions job={job} />
      </Card>

      {job.photos.length > 0 && (
        <Card title={t('Photos')}>
          <VisitPhotos job={job} />
        </Card>
      )}

      <Links job={job} />

      {history.length > 0 && (
        <Card title={t('History')}>
          <Timeline items={history} />
        </Card>
      )}
    </>
  );
}

export function VisitPage({ id }) {
  const { t } = useTranslation();
  const job = useJob(id);
  const { name, streetLine } = job.data?.customer ?? {};

  return (
    <Screen
      title={name ?? t('Visit')}
      subtitle={streetLine}
      onRefresh={job.refetch}
    >
      <QueryState query={job}>
        {(data) => <Details key={id} job={data} />}
      </QueryState>
    </Screen>
  );
}

export const Visit = ({ route }) => <VisitPage id={route.params.id} />;
