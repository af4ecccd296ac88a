import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Stack } from '../../components/ui';
import { useJobs } from '../../hooks/schedule';
import { useDisclosure } from '../../hooks/ui';
import { ExtraVisitSheet } from './sheets/ExtraVisitSheet';
import { UpcomingVisits } from './UpcomingVisits';
import { VisitHistory } from './VisitHistory';

/** A customer's visits, on the office's page for them. */
export function VisitsPanel({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const adding = useDisclosure();
  const upcoming = useJobs({
    customerId: customer.id,
    view: 'upcoming',
    limit: 4,
  });
  const history = useJobs({
    customerId: customer.id,
    view: 'history',
    limit: 6,
  });

  const open = ({ id }) => navigation.navigate('Visit', { id });

  const addButton = customer.subscription && !customer.erasedAt && (
    <Button
      variant="quiet"
      size="small"
      icon="plus"
      label={t('Add a visit')}
      onPress={adding.open}
    />
  );

  return (
    <Stack gap="lg">
      <UpcomingVisits
        query={upcoming}
        action={addButton}
        empty={
          <Card>
            <EmptyState
              compact
              icon="calendar-blank-outline"
              title={t('No visits booked')}
              message={t('Start or resume a plan to book them.')}
            />
          </Card>
        }
        rowProps={(job) => ({ onPress: () => open(job) })}
      />
      <VisitHistory query={history} onOpen={open} />

      {adding.visible && (
        <ExtraVisitSheet customer={customer} onClose={adding.close} />
      )}
    </Stack>
  );
}
