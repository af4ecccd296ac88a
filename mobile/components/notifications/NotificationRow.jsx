import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Photo } from '../photos';
import { Card, IconDisc, Row, Stack, Text } from '../ui';
import { noticeLook } from './noticeLooks';

const MOST_PHOTOS = 3;

export function NotificationRow({ notification, time, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, title, body, path, photos, readAt } = notification;

  return (
    <Card padded={false} gap="none" onPress={onPress}>
      {!readAt && <View style={styles.stripe} />}

      <Row align="start" padding="lg">
        <IconDisc {...noticeLook(kind)} />

        <Stack flex gap="xs">
          <Text variant={readAt ? 'lead' : 'strong'}>{title}</Text>
          {!!body && (
            <Text tone="muted" numberOfLines={path ? 3 : undefined}>
              {body}
            </Text>
          )}

          {photos.length > 0 && (
            <Row gap="sm">
              {photos.slice(-MOST_PHOTOS).map((photo) => (
                <Photo
                  key={photo.path}
                  uri={photo.thumbnailUrl}
                  label={t('Photo')}
                  width={56}
                  height={56}
                />
              ))}
            </Row>
          )}

          <Row justify="between">
            <Text variant="caption" tone="muted">
              {time}
            </Text>
            {!readAt && (
              <View role="img" aria-label={t('Unread')} style={styles.dot} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.brand,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
