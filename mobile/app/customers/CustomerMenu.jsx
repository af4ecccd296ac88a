import { isServed } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ui';
import { useEraseCustomer } from '../../hooks/customers';
import { useMe } from '../../hooks/data';
import { useConfirm } from '../../hooks/ui';

export function CustomerMenu({ customer, openSheet }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const confirm = useConfirm();
  const eraseCustomer = useEraseCustomer();
  const { id, name, status } = customer;

  async function erase() {
    const agreed = await confirm({
      title: t('Delete {{name}}?', { name }),
      message: t(
        "Their contact details, address, notes, photos and messages are erased. Invoices stay in your books. This can't be undone.",
      ),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (agreed) eraseCustomer.mutate(id);
  }

  return (
    <ActionMenu
      label={t('Actions for {{name}}', { name })}
      title={name}
      actions={[
        {
          label: t('Edit customer'),
          icon: 'pencil-outline',
          onPress: () => openSheet('contact'),
        },
        status === 'active' && {
          label: t('Pause'),
          icon: 'pause-circle-outline',
          onPress: () => openSheet('pause'),
        },
        isServed(customer) && {
          label: t('Cancel plan'),
          icon: 'close-circle-outline',
          danger: true,
          onPress: () => openSheet('cancel'),
        },
        !isServed(customer) &&
          role === 'owner' && {
            label: t('Delete customer'),
            icon: 'trash-can-outline',
            danger: true,
            onPress: erase,
          },
      ]}
    />
  );
}
