import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { Grid, StatTile, useMeasuredWidth } from '../ui';
import { Explanation } from './Explanation';
import { describeTiles } from './tiles';

const TILE_WIDTH = 160;

/** Six tiles fill every row at any of these. */
const COLUMN_COUNTS = [6, 3];

export function KeyFigures({ dashboard, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useMeasuredWidth(useLayout().width);

  const tiles = describeTiles(dashboard, { t, format });
  const columns = COLUMN_COUNTS.find((count) => count * TILE_WIDTH <= width);

  return (
    <View onLayout={onLayout}>
      <Grid columns={columns ?? 2}>
        {tiles.map(({ icon, tone, list, ...figure }) => (
          <StatTile
            key={icon}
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
