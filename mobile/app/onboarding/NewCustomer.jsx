import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Grid,
  IconButton,
  QueryState,
  Row,
  Screen,
} from '../../components/ui';
import { useChecklist } from '../../hooks/onboarding';
import { useLayout } from '../../hooks/ui';
import { ChecklistCard } from './ChecklistCard';
import { useFollowUp } from './useFollowUp';

/** Four make a square, and three share a row: on a phone, without their icons. */
function FollowUpButtons({ actions }) {
  const { isWide } = useLayout();
  const columns = actions.length > 3 ? 2 : actions.length;
  const hasRoom = isWide || columns < 3;

  return (
    <Grid columns={columns} gap="sm">
      {actions.map(({ icon, ...action }) => (
        <Row key={action.label}>
          <Button
            flex
            variant="outline"
            size="small"
            icon={hasRoom ? icon : undefined}
            {...action}
          />
        </Row>
      ))}
    </Grid>
  );
}

/** A screen of its own on a phone, and the queue's pane where it is wide. */
export function NewCustomer({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerId, fix } = route.params;
  const query = useChecklist(customerId);
  const followUp = useFollowUp();

  return (
    <Screen
      title={query.data?.name ?? t('New customer')}
      subtitle={query.data?.customer.address}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon="account-arrow-right-outline"
            label={t("Open the customer's page")}
            onPress={() => navigation.navigate('Customer', { id: customerId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {(checklist) => (
          <>
            <FollowUpButtons actions={followUp.actionsFor(checklist)} />

            <ChecklistCard
              title={t('Checklist')}
              checklist={checklist}
              fixing={fix}
              onFix={(item) => navigation.setParams({ fix: item })}
            />
          </>
        )}
      </QueryState>

      {followUp.sheet}
    </Screen>
  );
}
