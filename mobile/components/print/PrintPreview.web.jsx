import { useState } from 'react';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';

const PIXELS_PER_POINT = 96 / 72;

/** The document at its paper's width, scaled down to fit. No script in it runs. */
export function PrintPreview({ title, html, page }) {
  const styles = useStyles();
  const { colors, shadow } = useTheme();
  const [room, setRoom] = useState(null);

  const width = page.width * PIXELS_PER_POINT;
  const scale = room && Math.min(1, room.width / width);

  return (
    <View style={styles.desk}>
      <View
        style={styles.room}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {scale > 0 && (
          <iframe
            title={title}
            sandbox="allow-same-origin"
            srcDoc={html}
            style={{
              position: 'absolute',
              left: (room.width - width * scale) / 2,
              width,
              height: room.height / scale,
              transform: `scale(${scale})`,
              transformOrigin: 'top left',
              border: 0,
              background: colors.paper,
              ...shadow.raised,
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  desk: {
    flex: 1,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  room: { flex: 1 },
}));
