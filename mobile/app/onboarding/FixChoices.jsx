import { ITEMS } from '@curbloop/domain/onboarding/checklist';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ui';
import { useCardUpdate } from '../../hooks/billing';
import { useRemind } from '../../hooks/onboarding';

/** The items that can be fixed in several ways, each as a list of those ways. */
export function FixChoices({ checklist, fixing, onWaive, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerId, name, canBeReminded } = checklist;
  const card = useCardUpdate(customerId);
  const remind = useRemind();

  const ways = {
    card: [
      {
        label: t('Enter their card'),
        hint: t('With them on the phone'),
        icon: 'credit-card-plus-outline',
        onPress: card.open,
      },
      canBeReminded && {
        label: t('Send them a link'),
        hint: t('They add it themselves'),
        icon: 'send-outline',
        onPress: () => remind.mutate([customerId]),
      },
    ],
    firstVisit: [
      {
        label: t('Open their plan'),
        hint: t('Resume it, or add a visit'),
        icon: 'calendar-plus',
        onPress: () =>
          navigation.navigate('Customer', { id: customerId, tab: 'visits' }),
      },
    ],
    firstPayment: [
      {
        label: t('Open their invoices'),
        hint: t('Retry the charge, or record cash or a check'),
        icon: 'receipt-text-outline',
        onPress: () => navigation.navigate('Billing', { customerId }),
      },
    ],
  };

  return Object.entries(ways).map(([item, actions]) => (
    <ActionSheet
      key={item}
      visible={fixing === item}
      title={t(ITEMS[item].label)}
      subtitle={name}
      actions={[
        ...actions,
        {
          label: t('Waive'),
          hint: t('Count it as settled, with a reason'),
          icon: 'minus-circle-outline',
          onPress: () => onWaive(item),
        },
      ]}
      onClose={onClose}
    />
  ));
}
