import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, Menu } from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { StepScreen } from './StepScreen';

export function CardStep({ wizard, card }) {
  const { t } = useTranslation();
  const { company } = useMe();

  return (
    <StepScreen
      wizard={wizard}
      title={t('Add your card')}
      action={{
        label: t('Add a card'),
        icon: 'lock-outline',
        loading: card.isPending,
        onPress: card.open,
      }}
    >
      <Card>
        <EmptyState
          icon="credit-card-outline"
          title={t('No bills to remember')}
          message={t(
            'Your card pays for your plan, and you get a receipt each time.',
          )}
        />
      </Card>

      <Menu>
        <ListRow
          icon="shield-check-outline"
          title={t('It stays private')}
          hint={t(
            "You type it on the payment processor's page. {{companyName}} never sees the number.",
            { companyName: company.name },
          )}
        />
        <ListRow
          icon="swap-horizontal"
          tone="info"
          title={t('You stay in charge')}
          hint={t('Change or remove it in your account at any time.')}
        />
      </Menu>
    </StepScreen>
  );
}
