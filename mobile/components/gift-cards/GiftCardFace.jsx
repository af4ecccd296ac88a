import { groupCode } from '@curbloop/domain/rewards/gift-cards';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Gradient, Icon, Row, Stack, Text } from '../ui';

export const FACE_WIDTH = 420;

/** A gift card as it looks in the hand. One that is worth nothing is grey. */
export function GiftCardFace({ companyName, label, amount, code, isDull }) {
  const styles = useStyles();
  const [, slate] = useTheme().colors.header;

  return (
    <Gradient colors={isDull ? [slate, slate] : undefined} style={styles.face}>
      <View style={[styles.bubble, styles.large]} />
      <View style={[styles.bubble, styles.small]} />

      <Row align="start">
        <Text variant="strong" flex>
          {companyName}
        </Text>
        <Icon name="gift-outline" size={28} />
      </Row>

      <Stack gap="none">
        <Text tone="muted">{label}</Text>
        <Text variant="display">{amount}</Text>
      </Stack>

      <Text variant="heading" selectable style={styles.code}>
        {groupCode(code)}
      </Text>
    </Gradient>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  face: {
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    width: '100%',
    maxWidth: FACE_WIDTH,
    minHeight: 200,
    padding: space.xl,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  bubble: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: 100,
    backgroundColor: colors.onHeaderWash,
  },
  large: { width: 200, right: -50, bottom: -80 },
  small: { width: 72, right: 96, bottom: 76 },
  code: { letterSpacing: 2 },
}));
