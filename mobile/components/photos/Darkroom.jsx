import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../hooks/ui';
import { IconButton, ModalLayer, OnHeaderContext, Row, Text } from '../ui';

/** The black full-screen ground of the camera and the viewer. */
export function Darkroom({ title, onClose, controls, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ModalLayer label={title} onClose={onClose}>
      <OnHeaderContext value>
        <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
          <Row padding="lg">
            <Text variant="heading" level={2} numberOfLines={2} flex>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('Close')}
              size={48}
              onPress={onClose}
            />
          </Row>

          <View style={styles.stage}>{children}</View>

          <Row padding="xl" gap="xxxl" justify="center">
            {controls}
          </Row>
        </View>
      </OnHeaderContext>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, backgroundColor: colors.darkroom },
  stage: { flex: 1, justifyContent: 'center' },
}));
