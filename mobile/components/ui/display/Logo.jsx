import { use } from 'react';
import { Image, View } from 'react-native';

import mark from '../../../assets/logo.png';
import { useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';
import { Row } from '../layout/Stack';
import { Text } from './Text';

const NAME = 'Curbloop';

export function Logo({ size = 44, withName }) {
  const { colors } = useTheme();
  const isOnHeader = use(OnHeaderContext);

  const meaning = withName
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'img', 'aria-label': NAME };

  return (
    <Row>
      <View
        {...meaning}
        style={{
          borderRadius: size * 0.3,
          backgroundColor: isOnHeader
            ? colors.onHeaderFill
            : colors.headerBrand,
        }}
      >
        <Image source={mark} style={{ width: size, height: size }} />
      </View>

      {withName && (
        <Text variant={size >= 56 ? 'display' : 'title'}>{NAME}</Text>
      )}
    </Row>
  );
}
