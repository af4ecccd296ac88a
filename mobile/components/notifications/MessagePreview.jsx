import { measureText } from '@curbloop/domain/notices/texts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Banner, Stack, Text } from '../ui';

export function EmailPreview({ sender, subject, body, action }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Stack gap="sm">
      <Text variant="strong">{subject}</Text>

      <View style={styles.letter}>
        <View style={styles.letterhead}>
          <Text variant="strong" color={colors.onHeader}>
            {sender}
          </Text>
        </View>

        <Stack padding="lg">
          <Text color={colors.ink}>{body}</Text>

          {!!action && (
            <View style={styles.button}>
              <Text variant="label" color={colors.onHeader}>
                {action}
              </Text>
            </View>
          )}
        </Stack>
      </View>
    </Stack>
  );
}

export function TextPreview({ text }) {
  const styles = useStyles();

  return (
    <View style={styles.bubble}>
      <Text>{text}</Text>
    </View>
  );
}

export function TextLength({ text }) {
  const { t } = useTranslation();
  const { length, parts, costly } = measureText(text);

  return (
    <Stack gap="sm">
      <Text variant="caption" tone="muted">
        {t('As a text: about {{length}} characters, sent in {{count}} parts', {
          length,
          count: parts,
          defaultValue_one:
            'As a text: about {{length}} characters, sent in {{count}} part',
        })}
      </Text>

      {costly.length > 0 && (
        <Banner
          tone="warning"
          message={t(
            'With {{characters}} in it, a text holds 70 characters instead of 160.',
            {
              characters: costly.slice(0, 5).join(' '),
            },
          )}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  letter: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.paper,
  },
  letterhead: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.headerBrand,
  },
  button: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.headerBrand,
  },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    padding: space.md,
    borderRadius: radius.md,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.fill,
  },
}));
