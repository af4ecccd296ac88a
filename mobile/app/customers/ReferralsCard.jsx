import { useTranslation } from 'react-i18next';

import { CustomerStatus } from '../../components/customers';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListRow,
  Menu,
  QueryState,
  Skeleton,
  Text,
} from '../../components/ui';
import { useCustomers } from '../../hooks/customers';
import { useMe } from '../../hooks/data';
import { useToast } from '../../hooks/ui';
import { copyText } from '../../services/device/clipboard';

export function ReferralsCard({ customer, onOpen }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { appUrl, company } = useMe();
  const { id, referralCode: code, referredBy, referrerName } = customer;
  const friends = useCustomers({ referredBy: id, sort: 'newest', limit: 5 });

  async function copyLink() {
    await copyText(`${appUrl}/join/${company.slug}?ref=${code}`);
    toast.success(t('Link copied'));
  }

  return (
    <Card
      title={t('Referrals')}
      subtitle={t('Their code is {{code}}', { code })}
      action={
        <IconButton
          icon="content-copy"
          tone="brand"
          label={t('Copy their referral link')}
          onPress={copyLink}
        />
      }
    >
      <Menu plain>
        {referredBy && (
          <ListRow
            leading={<Avatar name={referrerName} />}
            title={referrerName}
            hint={t('Referred them')}
            onPress={() => onOpen(referredBy)}
          />
        )}

        {friends.items.map((friend) => (
          <ListRow
            key={friend.id}
            leading={<Avatar name={friend.name} />}
            title={friend.name}
            hint={t('Used their code')}
            trailing={<CustomerStatus customer={friend} />}
            onPress={() => onOpen(friend.id)}
          />
        ))}
      </Menu>

      <QueryState query={friends} compact skeleton={<Skeleton height={20} />}>
        {friends.items.length === 0 && (
          <Text tone="muted">{t('Nobody has used their code yet.')}</Text>
        )}
      </QueryState>

      {friends.hasNextPage && (
        <Button
          variant="quiet"
          label={t('Show more')}
          loading={friends.isFetchingNextPage}
          onPress={friends.fetchNextPage}
        />
      )}
    </Card>
  );
}
