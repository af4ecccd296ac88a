import { isOffice } from '@curbloop/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TicketStatus } from '../../components/help';
import { ShowMore } from '../../components/lists';
import { Banner, ListRow, Menu, QueryState, Stack } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useSupport, useTickets } from '../../hooks/help';
import { useDisclosure } from '../../hooks/ui';
import { TicketSheet } from './TicketSheet';

function Contacts({ takesTickets, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const sheet = useDisclosure();

  return (
    <>
      <Menu>
        {!isOffice(role) && (
          <ListRow
            icon="message-outline"
            title={t('Message the office')}
            hint={
              role === 'customer'
                ? t('About a visit, your plan or a bill')
                : t('About a stop, your route or the truck')
            }
            onPress={() => navigation.navigate('Messages')}
          />
        )}
        {takesTickets && (
          <ListRow
            icon="lifebuoy"
            tone="info"
            title={t('Open a ticket')}
            hint={t('Ask support about the app itself')}
            onPress={sheet.open}
          />
        )}
      </Menu>

      {takesTickets === false && (
        <Banner
          tone="muted"
          title={t("Support tickets aren't set up here")}
          message={
            isOffice(role) &&
            t('Ask whoever runs your Curbloop server to add a support address.')
          }
        />
      )}

      {Boolean(note) && <Banner message={note} />}

      <TicketSheet visible={sheet.visible} onClose={sheet.close} />
    </>
  );
}

function Tickets() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tickets = useTickets();

  return (
    <QueryState query={tickets} compact>
      <Menu title={t('Your tickets')}>
        {tickets.items.map((ticket) => (
          <ListRow
            key={ticket.id}
            title={ticket.subject}
            hint={format.dateTime(ticket.activeAt)}
            trailing={<TicketStatus ticket={ticket} />}
            onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
          />
        ))}
      </Menu>

      <ShowMore query={tickets} label={t('Show older tickets')} />
    </QueryState>
  );
}

/** The ways to reach a person, and the tickets so far. */
export function Support() {
  const support = useSupport();

  return (
    <Stack>
      <Contacts {...support.data} />

      <QueryState query={support} compact>
        <Tickets />
      </QueryState>
    </Stack>
  );
}
