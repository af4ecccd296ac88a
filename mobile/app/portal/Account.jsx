import { isServed, PLACEMENTS } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Columns,
  ListRow,
  Menu,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers';
import { useFormat, useMe } from '../../hooks/data';
import { PinSheet } from '../places/PinSheet';
import { PlanCard } from '../schedule/PlanCard';
import { MoreMenus } from '../settings/ScreenMenus';
import { NoVisitCard } from './NoVisitCard';
import { BinsSheet } from './sheets/BinsSheet';
import { ConsentSheet } from './sheets/ConsentSheet';
import { ContactSheet } from './sheets/ContactSheet';
import { DeleteAccountSheet } from './sheets/DeleteAccountSheet';
import { MoveSheet } from './sheets/MoveSheet';
import { OwnPlacementSheet } from './sheets/OwnPlacementSheet';

/** By the `edit` param, so that Home and Help can lead straight to one. */
const SHEETS = {
  contact: ContactSheet,
  consent: ConsentSheet,
  bins: BinsSheet,
  placement: OwnPlacementSheet,
  pin: PinSheet,
  address: MoveSheet,
  delete: DeleteAccountSheet,
};

function ContactMenu({ customer, edit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { services } = useMe();
  const { name, email, phone, smsConsent, marketingEmail } = customer;

  return (
    <Menu>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        hint={
          [email, format.phone(phone ?? '')].filter(Boolean).join('\n') ||
          t('Add your email and phone')
        }
        onPress={() => edit('contact')}
      />
      <ListRow
        icon="bell-outline"
        tone="warning"
        title={services.sms ? t('Texts and emails') : t('Emails')}
        hint={dotted(
          services.sms && (smsConsent ? t('Texts on') : t('Texts off')),
          marketingEmail ? t('Offers by email') : t('No offers by email'),
        )}
        onPress={() => edit('consent')}
      />
    </Menu>
  );
}

function HomeMenu({ customer, edit }) {
  const { t } = useTranslation();
  const { placement, hasGateCode, hasDog } = customer;

  const directions = dotted(
    placement && t(PLACEMENTS[placement].label),
    hasGateCode && t('Gate code saved'),
    hasDog && t('Dog in the yard'),
  );

  return (
    <Menu title={t('Your home')}>
      <ListRow
        icon="trash-can-outline"
        title={t('Bins')}
        hint={describeBins(customer.bins, t)}
        onPress={() => edit('bins')}
      />
      <ListRow
        icon="fence"
        tone="warning"
        title={t('Where the bins stand')}
        hint={directions || t('Tell the driver where to look')}
        onPress={() => edit('placement')}
      />
      {isServed(customer) && (
        <ListRow
          icon="map-marker-outline"
          tone="info"
          title={t('Pin on the map')}
          hint={
            customer.isPinApproximate
              ? t('Approximate. Place it to help us find you')
              : t('Move it if we stop at the wrong spot')
          }
          onPress={() => edit('pin')}
        />
      )}
      <ListRow
        icon="home-edit-outline"
        tone="violet"
        title={t('Change address')}
        hint={customer.address}
        onPress={() => edit('address')}
      />
    </Menu>
  );
}

export function Account({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId, company } = useMe();
  const query = useCustomer(customerId);

  const edit = (name) => navigation.setParams({ edit: name });
  const editing = query.data && route.params?.edit;

  return (
    <Screen
      variant="home"
      width="wide"
      eyebrow={company.name}
      title={t('Account')}
      onRefresh={query.refetch}
    >
      <Columns weights={[3, 2]} gap="lg">
        <QueryState query={query}>
          {(customer) => (
            <Stack>
              <ContactMenu customer={customer} edit={edit} />
              <PlanCard customer={customer} empty={<NoVisitCard />} />
              <HomeMenu customer={customer} edit={edit} />
            </Stack>
          )}
        </QueryState>

        <Stack>
          <MoreMenus />
          <Button
            variant="dangerQuiet"
            size="small"
            label={t('Delete account')}
            disabled={!query.data}
            onPress={() => edit('delete')}
          />
        </Stack>
      </Columns>

      {Object.entries(SHEETS).map(
        ([name, EditSheet]) =>
          name === editing && (
            <EditSheet
              key={name}
              customer={query.data}
              onClose={() => edit(undefined)}
            />
          ),
      )}
    </Screen>
  );
}
