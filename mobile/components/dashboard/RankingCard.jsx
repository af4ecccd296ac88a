import { rateOf } from '@curbloop/domain/figures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../../hooks/ui';
import { Button, Row, Text, Touchable } from '../ui';
import { FigureCard } from './FigureCard';
import { NothingYet } from './NothingYet';

const SHOWN_AT_FIRST = 5;

function Bar({ label, text, share, tone, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Frame = onPress ? Touchable : View;

  const fill = {
    width: `${Math.max(0, share) * 100}%`,
    backgroundColor: tones[tone].color,
  };

  return (
    <Frame style={styles.row} {...(onPress && { onPress, feedback: 'fill' })}>
      <Row>
        <Text flex numberOfLines={2}>
          {label}
        </Text>
        <Text variant="label">{text}</Text>
      </Row>

      <View style={styles.bar}>
        <View style={[styles.bar, fill]} />
      </View>
    </Frame>
  );
}

/** Bars for `{key, label, amount, text, onPress}` rows, given largest first. */
export function RankingCard({ rows, tone, empty, ...card }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? rows : rows.slice(0, SHOWN_AT_FIRST);

  return (
    <FigureCard {...card}>
      {rows.length === 0 ? (
        <NothingYet {...empty} />
      ) : (
        <View>
          {shown.map(({ key, amount, ...bar }) => (
            <Bar
              key={key}
              {...bar}
              tone={tone}
              share={rateOf(amount, rows[0].amount)}
            />
          ))}
        </View>
      )}

      {rows.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          size="small"
          label={
            showsAll
              ? t('Show fewer')
              : t('Show all {{number}}', { number: rows.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </FigureCard>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    gap: space.xs,
    minHeight: size.touch,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.fill },
}));
