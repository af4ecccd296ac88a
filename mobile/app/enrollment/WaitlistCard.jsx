import { dotted } from '@curbloop/domain/facts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ListRow,
  Menu,
  Pill,
  QueryState,
} from '../../components/ui';
import {
  describeAreas,
  useInviteWaitlist,
  useWaitlist,
} from '../../hooks/enrollment';

/** Shows once a zone serves a ZIP in which people have not been invited. */
export function WaitlistOffer() {
  const { t } = useTranslation();
  const invite = useInviteWaitlist();

  const areas = (useWaitlist().data?.items ?? []).filter(
    ({ invitable, invited, waiting }) => invitable > 0 && invited < waiting,
  );

  if (areas.length === 0) return null;

  return (
    <Banner
      icon="account-clock-outline"
      message={t(
        '{{count}} people are waiting in {{postcodes}}, which you now serve.',
        {
          ...describeAreas(areas),
          defaultValue_one:
            '{{count}} person is waiting in {{postcodes}}, which you now serve.',
        },
      )}
      action={{ label: t('Invite them'), onPress: () => invite(areas) }}
    />
  );
}

function AreaRow({ area }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invite = useInviteWaitlist();
  const { postcode, city, waiting, invitable, isServed, isFull } = area;

  return (
    <ListRow
      icon={isServed ? 'map-marker-check-outline' : 'map-marker-outline'}
      tone={isServed ? 'brand' : 'info'}
      title={dotted(postcode, city)}
      hint={dotted(
        t('{{number}} waiting', { number: waiting }),
        isFull && t('Allow the zone more stops a day'),
      )}
      trailing={
        isServed &&
        invitable === 0 &&
        (isFull ? (
          <Pill tone="warning" label={t('No room')} />
        ) : (
          <Pill tone="success" label={t('Invited')} />
        ))
      }
      action={
        invitable > 0 && (
          <Button
            variant="tinted"
            size="small"
            label={t('Invite')}
            onPress={() => invite([area])}
          />
        )
      }
      onPress={() =>
        navigation.navigate('Customers', { status: 'waitlist', postcode })
      }
    />
  );
}

export function WaitlistCard() {
  const { t } = useTranslation();
  const waitlist = useWaitlist();

  return (
    <Card
      title={t('Waitlist')}
      subtitle={
        waitlist.data?.items.length === 0
          ? t('Nobody is waiting. Homes outside your zones will show here.')
          : t('Add a ZIP code to a zone, then invite everyone in it.')
      }
    >
      <QueryState query={waitlist} compact>
        {({ items }) =>
          items.length > 0 && (
            <Menu plain>
              {items.map((area) => (
                <AreaRow key={area.postcode} area={area} />
              ))}
            </Menu>
          )
        }
      </QueryState>
    </Card>
  );
}
