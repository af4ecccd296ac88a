import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  IconDisc,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { useJobs } from '../../hooks/schedule';
import { makeStyles, useLinks } from '../../hooks/ui';

function useActions({ id: customerId, phone, email }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { callPhone, writeEmail } = useLinks();

  const [nextVisit] = useJobs({ customerId, view: 'upcoming', limit: 1 }).items;

  return [
    phone && {
      label: t('Call'),
      icon: 'phone-outline',
      onPress: () => callPhone(phone),
    },
    {
      label: t('Message'),
      icon: 'message-outline',
      onPress: () => navigate('Messages', { customerId }),
    },
    email && {
      label: t('Email'),
      icon: 'email-outline',
      onPress: () => writeEmail(email),
    },
    nextVisit && {
      label: t('Reschedule'),
      icon: 'calendar-sync-outline',
      onPress: () => navigate('Reschedule', { jobId: nextVisit.id }),
    },
  ].filter(Boolean);
}

/** What the office does most often about a customer. `compact` has no captions. */
export function CustomerActions({ customer, compact }) {
  const styles = useStyles();
  const actions = useActions(customer);

  if (compact) {
    return actions.map((action) => (
      <IconButton key={action.label} variant="tinted" {...action} />
    ));
  }

  return (
    <Row gap="none" align="start" style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          feedback="shrink"
          onPress={onPress}
          style={styles.action}
        >
          <IconDisc icon={icon} size={44} />
          <Text variant="tag" align="center" numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  row: { marginHorizontal: -space.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: 62,
    borderRadius: radius.sm,
  },
}));
