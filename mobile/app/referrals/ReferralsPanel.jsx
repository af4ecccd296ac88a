import { referralInput } from '@curbloop/domain/schemas/rewards';
import { useTranslation } from 'react-i18next';

import { ShowMore } from '../../components/lists';
import { ReferralRow } from '../../components/referrals';
import {
  Avatar,
  Button,
  Card,
  FormSheet,
  IconButton,
  KeyValue,
  ListRow,
  Menu,
  QueryState,
  Skeleton,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useCopyLink } from '../../hooks/files';
import {
  useRecordReferral,
  useReferrals,
  useReferrer,
} from '../../hooks/referrals';
import { useDisclosure, useZodForm } from '../../hooks/ui';
import { CustomerPicker } from '../customers/CustomerPicker';

/** For a friend who signed up without the code, and has yet to pay. */
function AddReferrer({ refereeId }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const record = useRecordReferral();
  const form = useZodForm(referralInput, { refereeId, referrerId: null });

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        label={t('Add who referred them')}
        onPress={sheet.open}
      />
      <FormSheet
        visible={sheet.visible}
        title={t('Who referred them?')}
        subtitle={t("Both get credit once the friend's first invoice is paid.")}
        form={form}
        onSubmit={record.mutateAsync}
        onClose={sheet.close}
      >
        <CustomerPicker
          control={form.control}
          name="referrerId"
          label={t('Customer')}
        />
      </FormSheet>
    </>
  );
}

/** A customer's referrals, for their page in the office. */
export function ReferralsPanel({ customer: { id, referralCode }, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const copyLink = useCopyLink();
  const query = useReferrer(id);
  const friends = useReferrals({ referrerId: id, limit: 5 });

  return (
    <Card
      title={t('Referrals')}
      subtitle={t('Their code is {{code}}', { code: referralCode })}
      action={
        query.data && (
          <IconButton
            icon="content-copy"
            tone="brand"
            label={t('Copy their referral link')}
            onPress={() => copyLink(query.data.link)}
          />
        )
      }
    >
      <QueryState
        query={friends.data ? query : friends}
        compact
        skeleton={<Skeleton height={20} />}
      >
        {({ ownReferral, signups, earnedCents, canBeReferred }) => (
          <>
            {signups === 0 ? (
              <Text tone="muted">{t('Nobody has used their code yet.')}</Text>
            ) : (
              <KeyValue
                label={t('Credit earned')}
                value={format.money(earnedCents)}
              />
            )}

            <Menu plain>
              {ownReferral && (
                <ListRow
                  leading={<Avatar name={ownReferral.referrerName} />}
                  title={ownReferral.referrerName}
                  hint={t('Referred them')}
                  onPress={() => onOpen(ownReferral.referrerId)}
                />
              )}
              {friends.items.map((referral) => (
                <ReferralRow
                  key={referral.id}
                  referral={referral}
                  onPress={() => onOpen(referral.refereeId)}
                />
              ))}
            </Menu>

            <ShowMore query={friends} />
            {canBeReferred && <AddReferrer refereeId={id} />}
          </>
        )}
      </QueryState>
    </Card>
  );
}
