import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { makeStyles, useLayout } from '../../hooks/ui';
import { IconButton, Row } from '../ui';

/**
 * Puts a message on its side, and offers its actions: a finger taps or holds
 * the message, and a mouse or keyboard finds buttons beside it.
 */
export function MessageFrame({
  isOutgoing,
  isCard,
  isFound,
  onActions,
  onReply,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const [isPointedAt, setPointedAt] = useState(false);

  const show = () => setPointedAt(true);
  const hide = () => setPointedAt(false);

  return (
    <View
      onPointerEnter={isWide ? show : undefined}
      onPointerLeave={hide}
      style={[styles.line, isOutgoing && styles.outgoing]}
    >
      <View
        style={isCard ? styles.card : [styles.bubble, isWide && styles.wide]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={isWide ? undefined : onActions}
          onLongPress={onActions}
          style={[styles.target, isFound && styles.found]}
        >
          {children}
        </Pressable>

        {footer}
      </View>

      {onActions && (
        <Row gap="none" style={!isPointedAt && styles.unseen}>
          {isWide && onReply && (
            <IconButton
              icon="reply"
              label={t('Reply')}
              onPress={onReply}
              onFocus={show}
              onBlur={hide}
            />
          )}
          <IconButton
            icon="dots-horizontal"
            label={t('Message actions')}
            aria-haspopup="dialog"
            size={isCard && !isWide ? 24 : undefined}
            onPress={onActions}
            onFocus={show}
            onBlur={hide}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  outgoing: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, maxWidth: '80%' },
  wide: { maxWidth: 520 },
  card: { flexShrink: 1, width: 420 },
  target: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  // VoiceOver and TalkBack skip what is wholly clear.
  unseen: { opacity: Platform.OS === 'web' ? 0 : 0.02 },
  found: { borderRadius: radius.md, boxShadow: `0 0 0 3px ${colors.info}` },
}));
