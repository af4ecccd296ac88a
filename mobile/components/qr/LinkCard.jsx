import { useTranslation } from 'react-i18next';

import { useCopyLink } from '../../hooks/files/useCopyLink';
import { makeStyles } from '../../hooks/ui';
import { canShare, shareLink } from '../../services/device/share';
import { Button, Card, Row, Stack, Text } from '../ui';
import { QrCode } from './QrCode';

export function LinkCard({ title, hint, url, code, shareMessage, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyLink = useCopyLink();

  const copy = () => copyLink(url);
  const share = () => shareLink({ message: shareMessage, url }).catch(copy);

  return (
    <Card title={title} subtitle={hint}>
      <QrCode value={url} />

      <Stack gap="xs" style={styles.address}>
        {!!code && (
          <Text
            variant="title"
            tone="brand"
            align="center"
            selectable
            style={styles.code}
          >
            {code}
          </Text>
        )}
        <Text align="center" selectable>
          {url}
        </Text>
      </Stack>

      <Row gap="sm">
        <Button
          variant={canShare() ? 'outline' : 'filled'}
          icon="content-copy"
          label={t('Copy link')}
          onPress={copy}
          flex
        />
        {canShare() && (
          <Button
            icon="share-variant"
            label={t('Share')}
            onPress={share}
            flex
          />
        )}
      </Row>

      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  address: {
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  code: { letterSpacing: 2 },
}));
