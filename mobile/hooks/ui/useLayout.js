import { useWindowDimensions } from 'react-native';

import { size, space } from '../../styles';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= size.wide;

  return {
    width,
    height,
    isWide,
    isNarrow: width < size.narrow,
    gutter: isWide ? space.xl : space.lg,
  };
}
