import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { space } from '../../../styles';
import { IconButton } from '../controls/IconButton';
import { Titles } from '../display/Titles';
import { Scroller } from '../layout/Scroller';
import { Row, Stack } from '../layout/Stack';
import { Backdrop } from './Backdrop';
import { Entrance } from './Entrance';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ModalLayer } from './ModalLayer';
import { useGuardedClose } from './useGuardedClose';

const DIALOG_WIDTHS = { small: 400, regular: 540, large: 880 };
const TOAST_ROOM = 96;

function Panel({
  title,
  subtitle,
  footer,
  size = 'regular',
  scroll = true,
  onClose,
  onHeadroom,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();

  const shape = isWide
    ? [styles.dialog, { maxWidth: DIALOG_WIDTHS[size] }]
    : [styles.drawer, { paddingBottom: insets.bottom }];

  const measure = ({ nativeEvent }) =>
    onHeadroom(nativeEvent.layout.y - insets.top);

  return (
    <KeyboardAvoider
      behavior="padding"
      style={[
        styles.stage,
        isWide ? styles.centred : { paddingTop: insets.top + space.xxl },
      ]}
    >
      <Backdrop onPress={onClose} />

      <Entrance
        distance={isWide ? 16 : 160}
        onAccessibilityEscape={onClose}
        onLayout={measure}
        style={[styles.panel, shape, !scroll && styles.tall]}
      >
        <Row align="start" style={styles.heading}>
          <Titles
            title={title}
            hint={subtitle}
            variant="heading"
            level={2}
            lines={3}
          />
          <IconButton
            icon="close"
            label={t('Close')}
            onPress={onClose}
            style={styles.close}
          />
        </Row>

        {scroll ? (
          <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
        ) : (
          <Stack flex style={styles.content}>
            {children}
          </Stack>
        )}

        {!!footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Entrance>
    </KeyboardAvoider>
  );
}

/** A bottom sheet on a phone, and a dialog on a wide screen. */
export function Sheet({ visible = true, onClose, onDismiss, dirty, ...panel }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const close = useGuardedClose(dirty, onClose);

  // Toasts stand above a low sheet. On a tall one they would hide its title.
  const [headroom, setHeadroom] = useState(TOAST_ROOM);

  return (
    <ModalLayer
      visible={Boolean(visible)}
      label={panel.title ?? t('Details')}
      onClose={close}
      onDismiss={onDismiss}
      toastsOnTop={headroom >= TOAST_ROOM}
      roomBelow={isWide ? headroom : 0}
    >
      <Panel {...panel} onClose={close} onHeadroom={setHeadroom} />
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.card,
    ...shadow.raised,
  },
  drawer: {
    maxWidth: size.readable,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  dialog: { maxHeight: '90%', borderRadius: radius.lg },
  tall: { height: '100%' },
  heading: {
    padding: space.xl,
    paddingBottom: space.md,
  },
  close: { margin: -10, marginLeft: -space.xs },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
