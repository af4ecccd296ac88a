import { View } from 'react-native';

import { useTheme } from '../../../hooks/ui';

export function Divider({ inset = 0 }) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        height: 1,
        marginHorizontal: inset,
        backgroundColor: colors.border,
      }}
    />
  );
}
