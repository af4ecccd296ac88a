import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { Avatar, Checkbox, ListRow } from '../ui';
import { CustomerStatus } from './CustomerStatus';

export function CustomerRow({ customer, isOpen, selection, onOpen }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { id, name, streetLine, subscription } = customer;
  const { isPicking } = selection;

  const toggle = () => selection.toggle(id);
  const hasPlan = subscription && subscription.status !== 'cancelled';

  return (
    <ListRow
      card
      lines={1}
      title={name}
      hint={`${streetLine} · ${hasPlan ? subscription.planName : customer.postcode}`}
      before={
        isPicking && (
          <Checkbox
            label={t('Select {{name}}', { name })}
            value={selection.has(id)}
            onChange={toggle}
          />
        )
      }
      leading={!isPicking && !isNarrow && <Avatar name={name} />}
      trailing={<CustomerStatus customer={customer} />}
      selected={isPicking ? selection.has(id) : isOpen}
      onPress={isPicking ? toggle : () => onOpen(id)}
      onLongPress={toggle}
    />
  );
}
