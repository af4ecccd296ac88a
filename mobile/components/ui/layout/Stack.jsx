import { View } from 'react-native';

import { space } from '../../../styles';

const PLACES = {
  start: 'flex-start',
  end: 'flex-end',
  between: 'space-between',
};

function Flex({
  direction,
  gap = 'md',
  align,
  justify,
  flex,
  wrap,
  padding,
  style,
  ...rest
}) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: direction, gap: space[gap] ?? gap },
        align && { alignItems: PLACES[align] ?? align },
        justify && { justifyContent: PLACES[justify] ?? justify },
        flex && { flex: Number(flex) },
        wrap && { flexWrap: 'wrap' },
        padding && { padding: space[padding] },
        style,
      ]}
    />
  );
}

export function Stack(props) {
  return <Flex direction="column" {...props} />;
}

export function Row({ align = 'center', ...rest }) {
  return <Flex direction="row" align={align} {...rest} />;
}
