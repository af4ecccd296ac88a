import { isServed } from '@curbloop/domain/customers';
import { mustPayBeforeLeaving } from '@curbloop/domain/portal';
import { deletionInput } from '@curbloop/domain/schemas/portal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckboxField,
  EmptyState,
  FormSheet,
  ListRow,
  Menu,
  QueryState,
  Sheet,
} from '../../../components/ui';
import { useWallet } from '../../../hooks/billing';
import { useFormat } from '../../../hooks/data';
import { useDeleteAccount } from '../../../hooks/portal';
import { useZodForm } from '../../../hooks/ui';

function PayFirst({ wallet, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function openWallet() {
    onClose();
    navigation.navigate('Wallet');
  }

  return (
    <EmptyState
      compact
      icon="receipt-text-outline"
      tone="warning"
      title={t('{{amount}} is still owed', {
        amount: format.money(wallet.owedCents),
      })}
      message={t(
        'Pay what is owed before deleting your account. You can cancel your plan meanwhile.',
      )}
      action={{ label: t('Open your wallet'), onPress: openWallet }}
    />
  );
}

function DeletionForm({ customer, wallet, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const deleteAccount = useDeleteAccount();
  const form = useZodForm(deletionInput, { understood: false });

  const unspentCents = wallet.giftBalanceCents + wallet.creditBalanceCents;

  // Signing out takes the whole screen away, and the sheet with it.
  return (
    <FormSheet
      danger
      staysOpen
      form={form}
      submitLabel={t('Delete my account')}
      cancelLabel={t('Keep it')}
      onSubmit={deleteAccount.mutateAsync}
      {...sheet}
    >
      <Menu plain>
        {isServed(customer) && (
          <ListRow
            icon="calendar-remove-outline"
            tone="warning"
            title={t('Your plan ends')}
            hint={t('All coming visits are cancelled.')}
          />
        )}
        <ListRow
          icon="eraser"
          tone="error"
          title={t('Your details are erased')}
          hint={t('Name, contact details, address, card, photos and messages.')}
        />
        <ListRow
          icon="book-outline"
          tone="muted"
          title={t('Invoices stay, without your name')}
          hint={t(
            'Our books keep amounts, dates, your town and ZIP code. Save any receipts first.',
          )}
        />
      </Menu>

      {unspentCents > 0 && (
        <Banner
          tone="warning"
          message={t("You'll lose {{amount}} of gift money and credit.", {
            amount: format.money(unspentCents),
          })}
        />
      )}

      <CheckboxField
        control={form.control}
        name="understood"
        label={t("I understand that this can't be undone")}
      />
    </FormSheet>
  );
}

export function DeleteAccountSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const wallet = useWallet(customer.id);
  const sheet = { title: t('Delete your account?'), onClose };

  if (wallet.data && !mustPayBeforeLeaving(wallet.data)) {
    return <DeletionForm customer={customer} wallet={wallet.data} {...sheet} />;
  }

  return (
    <Sheet {...sheet}>
      <QueryState query={wallet} compact>
        {(data) => <PayFirst wallet={data} onClose={onClose} />}
      </QueryState>
    </Sheet>
  );
}
