import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useDisclosure } from '../../hooks/ui';
import { Pill, Touchable } from '../ui';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

export function Photo({
  uri,
  label,
  caption,
  width = '100%',
  height,
  aspectRatio = 4 / 3,
  fit,
  zoomable,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useDisclosure();

  const press = zoomable ? viewer.open : onPress;
  const frame = [
    styles.frame,
    height ? { width, height } : { width, aspectRatio },
    style,
  ];

  const content = (
    <>
      <Picture uri={uri} label={press ? undefined : label} fit={fit} />
      {!!caption && (
        <View style={styles.caption}>
          <Pill label={caption} tone="muted" />
        </View>
      )}
    </>
  );

  if (!press) return <View style={frame}>{content}</View>;

  return (
    <>
      <Touchable
        aria-label={label ?? caption ?? t('Photo')}
        onPress={press}
        style={frame}
      >
        {content}
      </Touchable>

      {viewer.visible && (
        <PhotoViewer
          photos={[{ uri, label, caption }]}
          onClose={viewer.close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: {
    borderRadius: radius.md,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  caption: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
  },
}));
