import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../hooks/files/useShareLink';
import { makeStyles } from '../../hooks/ui';
import { Button, Card, Row, Stack, Text } from '../ui';
import { QrCode } from './QrCode';

export function LinkCard({ title, hint, url, code, shareMessage, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copy, share } = useShareLink(url, shareMessage);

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
          variant={share ? 'outline' : 'filled'}
          icon="content-copy"
          label={t('Copy link')}
          onPress={copy}
          flex
        />
        {share && (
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
