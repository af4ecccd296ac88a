import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Platform, View } from 'react-native';

import { useInk } from './useInk';

// In a browser, the icon that starts the font's download gives up after 12 s and
// stays blank. Started here, icons appear whenever a slow connection delivers it.
if (Platform.OS === 'web') MaterialCommunityIcons.loadFont().catch(() => {});

/** Without a label an icon is decoration. Its box is there before its font. */
export function Icon({ name, size = 20, tone, color, label, style }) {
  const ink = useInk(tone);

  const meaning = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View {...meaning} style={[{ width: size, height: size }, style]}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? ink}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
