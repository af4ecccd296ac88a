import { View } from 'react-native';

import { Glyph } from './Glyph';
import { useInk } from './useInk';

/** Without a label an icon is decoration. Its box is there before its font. */
export function Icon({ name, size = 20, tone, color, label, style }) {
  const ink = useInk(tone);

  const meaning = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View {...meaning} style={[{ width: size, height: size }, style]}>
      <Glyph
        name={name}
        size={size}
        color={color ?? ink}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
