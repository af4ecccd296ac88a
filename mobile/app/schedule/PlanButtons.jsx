import { isSpent } from '@curbloop/domain/schedule/subscriptions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useResumeAction } from '../../hooks/schedule';

export function PlanButtons({ subscription, openSheet }) {
  const { t } = useTranslation();
  const isCustomer = useMe().role === 'customer';
  const resume = useResumeAction(subscription.customerId);

  const { status, pauseCause } = subscription;
  const isPaused = status === 'paused';
  const isOver = !isPaused && isSpent(subscription);
  const mayResume = isPaused && !(isCustomer && pauseCause === 'payment');

  const buttons = [
    mayResume && { ...resume, variant: 'filled' },
    {
      label: isOver ? t('Book a clean') : t('Change plan'),
      onPress: () => openSheet('plan'),
    },
    !(isPaused || isOver) && {
      label: t('Pause'),
      onPress: () => openSheet('pause'),
    },
    {
      label: t('Cancel plan'),
      variant: 'dangerQuiet',
      onPress: () => openSheet('cancel'),
    },
  ];

  return (
    <Row wrap gap="sm">
      {buttons.filter(Boolean).map((button) => (
        <Button
          key={button.label}
          size="small"
          variant="tinted"
          style={styles.filling}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
