import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { space } from '../../styles';
import { Grid, StatTile, useMeasuredWidth } from '../ui';
import { Explanation } from './Explanation';
import { describeTiles } from './tiles';

const NARROWEST_TILE = 160;

/** The icon, the ⓘ and the padding, which share a line with the value. */
const BESIDE_VALUE = 92;
const DIGIT_WIDTH = 11.5;

/** Six tiles fill every row at any of these. */
const COLUMN_COUNTS = [6, 3];

export function KeyFigures({ dashboard, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useMeasuredWidth(useLayout().width);

  const tiles = describeTiles(dashboard, { t, format });
  const columns =
    COLUMN_COUNTS.find((count) => count * NARROWEST_TILE <= width) ?? 2;

  // If one value has to go under its icon, they all do.
  const longest = Math.max(...tiles.map(({ value }) => value.length));
  const tileWidth = (width - space.md * (columns - 1)) / columns;
  const stacked = BESIDE_VALUE + longest * DIGIT_WIDTH > tileWidth;

  return (
    <View onLayout={onLayout}>
      <Grid columns={columns}>
        {tiles.map(({ icon, tone, list, ...figure }) => (
          <StatTile
            key={icon}
            stacked={stacked}
            icon={icon}
            tone={tone}
            value={figure.value}
            label={figure.title}
            onPress={() => onOpen(...list)}
            action={<Explanation {...figure} />}
          />
        ))}
      </Grid>
    </View>
  );
}
