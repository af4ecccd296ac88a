import { COLOR_SCHEMES, LAYOUTS } from '@curbloop/domain/campaigns/postcards';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Field, Grid, Text, Touchable } from '../ui';
import { PostcardFace } from './PostcardFace';

/** Each layout in small, with the card's own words and colors. */
export const LayoutChoice = memo(function LayoutChoice({
  design,
  draw,
  onChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('Layout')}>
      <Grid columns={4} gap="xs">
        {Object.entries(LAYOUTS).map(([layout, { label }]) => {
          const isChosen = layout === design.layout;

          return (
            <Touchable
              key={layout}
              role="radio"
              aria-label={t(label)}
              aria-checked={isChosen}
              feedback="shrink"
              onPress={() => onChange({ layout })}
            >
              <View style={[styles.ring, isChosen && styles.chosen]}>
                <PostcardFace drawing={draw({ ...design, layout }).front} />
              </View>

              <Text
                variant={isChosen ? 'tag' : 'caption'}
                tone={isChosen ? 'brand' : 'muted'}
                align="center"
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
});

export function SchemeChoice({ design, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Field label={t('Colors')}>
      <View role="radiogroup" aria-label={t('Colors')} style={styles.swatches}>
        {COLOR_SCHEMES.map(({ label, color, accent }) => {
          const isChosen = color === design.color && accent === design.accent;

          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={t(label)}
              aria-checked={isChosen}
              feedback="shrink"
              onPress={() => onChange({ color, accent })}
              style={[styles.ring, styles.round, isChosen && styles.chosen]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                <View style={[styles.accent, { backgroundColor: accent }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.xs + 4,
  },
  round: { borderRadius: radius.round },
  chosen: { borderColor: colors.brand },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 320,
    marginHorizontal: -space.xs,
  },
  swatch: {
    width: 36,
    height: 36,
    overflow: 'hidden',
    borderRadius: radius.round,
    transform: [{ rotate: '-45deg' }],
  },
  accent: { height: 14, marginTop: 'auto' },
}));
