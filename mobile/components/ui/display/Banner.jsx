import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  warning: 'alert-outline',
};

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, tint } = useTheme().tones[tone];

  return (
    <OnHeaderContext value={false}>
      <View
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.banner, { backgroundColor: tint }]}
      >
        <Icon
          name={icon ?? ICONS[tone] ?? 'information-outline'}
          color={color}
          style={styles.icon}
        />

        <View style={styles.body}>
          <View style={styles.words}>
            {!!title && (
              <Text variant="label" color={color}>
                {title}
              </Text>
            )}
            {!!message && <Text color={color}>{message}</Text>}
            {children}
          </View>

          {action && (
            <Touchable
              onPress={action.onPress}
              disabled={action.loading}
              style={styles.action}
            >
              <Text variant="label" color={color} style={styles.link}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>

        {onDismiss && (
          <IconButton
            icon="close"
            label={t('Dismiss')}
            tone={tone}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
    </OnHeaderContext>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
  },
  icon: { marginLeft: 2 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2 },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    marginVertical: -space.md,
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  dismiss: { margin: -space.md, marginLeft: 0 },
}));
