import { View } from 'react-native';

import { useTheme } from '../../../hooks/ui';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconDisc({
  icon,
  text,
  tone = 'brand',
  size = 40,
  square,
  solid,
  color,
}) {
  const { colors, tones } = useTheme();
  const fill = color ?? (solid ? tones[tone].color : null);
  const ink = fill ? colors.onBrand : tones[tone].color;
  const fontSize = Math.max(12, Math.round(size * 0.38));

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (square ? 0.3 : 0.5),
        backgroundColor: fill ?? tones[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={ink} />
      ) : (
        <Text
          color={ink}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25, fontWeight: '700' }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
