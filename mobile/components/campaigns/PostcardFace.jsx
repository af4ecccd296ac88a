import { CARD } from '@curbloop/domain/campaigns/postcard/shapes';
import { createElement } from 'react';
import { View } from 'react-native';
import {
  Circle,
  Ellipse,
  G,
  Image,
  Path,
  Rect,
  Svg,
  Text,
} from 'react-native-svg';

import { makeStyles } from '../../hooks/ui';

const ELEMENTS = {
  circle: Circle,
  ellipse: Ellipse,
  g: G,
  image: Image,
  path: Path,
  rect: Rect,
  text: Text,
};

const toElement = (node) =>
  typeof node === 'string'
    ? node
    : createElement(
        ELEMENTS[node.tag],
        node.attributes,
        ...node.children.map(toElement),
      );

/** One side of a card, as it looks once trimmed. With no label it is decoration. */
export function PostcardFace({ drawing, label }) {
  const styles = useStyles();
  const access = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View {...access} style={styles.paper}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD.width} ${CARD.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {toElement(drawing)}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  paper: {
    width: '100%',
    aspectRatio: CARD.width / CARD.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xs,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
}));
