import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Grid,
  IconButton,
  QueryState,
  Screen,
} from '../../components/ui';
import { useChecklist } from '../../hooks/onboarding';
import { ChecklistCard } from './ChecklistCard';
import { useFollowUp } from './useFollowUp';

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
        <IconButton
          icon="account-arrow-right-outline"
          label={t("Open the customer's page")}
          onPress={() => navigation.navigate('Customer', { id: customerId })}
        />
      }
    >
      <QueryState query={query}>
        {(checklist) => (
          <>
            <Grid minWidth={120} gap="sm">
              {followUp.actionsFor(checklist).map((action) => (
                <Button
                  key={action.label}
                  variant="outline"
                  size="small"
                  {...action}
                />
              ))}
            </Grid>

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
