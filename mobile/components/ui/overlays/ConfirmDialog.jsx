import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { answerQuestion } from '../../../stores/feedback';
import { Button } from '../controls/Button';
import { IconDisc } from '../display/IconDisc';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { Backdrop } from './Backdrop';
import { Entrance } from './Entrance';

const agree = () => answerQuestion(true);
const decline = () => answerQuestion(false);

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const content = (
    <View style={styles.centre}>
      <Backdrop onPress={decline} />

      <Entrance distance={16} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Stack gap="sm" align="center">
            <IconDisc
              icon={danger ? 'alert-outline' : 'help'}
              tone={danger ? 'error' : 'brand'}
              size={56}
            />
            <Text variant="heading" level={2} align="center">
              {title}
            </Text>
            {!!message && (
              <Text tone="muted" align="center">
                {message}
              </Text>
            )}
          </Stack>

          <Row wrap gap="sm">
            <Button
              variant="outline"
              label={cancelLabel ?? t('Cancel')}
              onPress={decline}
              style={styles.answer}
            />
            <Button
              variant={danger ? 'danger' : 'filled'}
              label={confirmLabel ?? t('Confirm')}
              onPress={agree}
              style={styles.answer}
            />
          </Row>
        </ScrollView>
      </Entrance>
    </View>
  );

  // iOS can't open or close one modal while another is closing, which is just
  // what an answer often leads to. There the dialog is drawn in the top layer.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={decline} style={styles.cover}>
        {content}
      </View>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={decline}
    >
      {content}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  cover: { position: 'absolute', inset: 0 },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...shadow.raised,
  },
  content: { gap: space.xl, padding: space.xxl },
  answer: { flexGrow: 1, minWidth: '45%' },
}));
