import { moneyScale } from '@curbloop/domain/figures';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useFormat } from '../../hooks/data';
import { makeStyles, useTheme } from '../../hooks/ui';
import { Text } from '../ui';

const SECTIONS = 3;
const AXIS_WIDTH = 44;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 26;
const DOT = 14;
const HEADROOM = 10;

function Curve({ months, spacing, height, scale }) {
  const format = useFormat();
  const { colors, type } = useTheme();

  const points = months.map(({ cents }) => ({ value: Math.max(0, cents) }));
  const lastWhole = months.length - 2;

  // The second line is this month, dashed and unfilled since it isn't over.
  return (
    <LineChart
      areaChart
      // Otherwise it sets timers for seconds ahead, and never clears them.
      animateTogether
      disableScroll
      hideDataPoints
      data={points}
      endIndex1={lastWhole}
      data2={points}
      startIndex2={lastWhole}
      strokeDashArray2={[2, 6]}
      strokeLinecap2="round"
      thickness={3}
      color={colors.accent}
      startFillColor={colors.accent}
      endFillColor={colors.accent}
      startOpacity1={0.28}
      endOpacity1={0.02}
      startOpacity2={0}
      endOpacity2={0}
      width={spacing * months.length}
      height={height}
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      maxValue={scale.at(-1)}
      noOfSections={SECTIONS}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.border}
      yAxisExtraHeight={HEADROOM}
      yAxisThickness={0}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisLabelTexts={scale.map(format.shortMoney)}
      yAxisTextStyle={{ ...type.caption, color: colors.muted }}
    />
  );
}

/** `months` are `{date, cents}`. The callbacks get an index, or null off the chart. */
export function RevenueChart({ months, chosen, onChoose, onPoint, minHeight }) {
  const styles = useStyles();
  const format = useFormat();
  const [room, setRoom] = useState({ width: 280, height: minHeight });

  const height = room.height - HEADROOM - LABEL_HEIGHT;
  const spacing = (room.width - AXIS_WIDTH) / months.length;
  const labelEvery = Math.ceil(LABEL_WIDTH / spacing);
  const highest = Math.max(...months.map(({ cents }) => cents));
  const scale = moneyScale(highest, SECTIONS);

  const depthOf = (cents) => height * (1 - Math.max(0, cents) / scale.at(-1));

  // A tab that is hidden measures nothing, and keeps its last size.
  function measure({ nativeEvent: { layout } }) {
    if (layout.width > 0) setRoom(layout);
  }

  return (
    <View onLayout={measure} style={{ flexGrow: 1, minHeight }}>
      <View aria-hidden style={styles.curve}>
        <Curve
          months={months}
          spacing={spacing}
          height={height}
          scale={scale}
        />
      </View>

      <View style={styles.months}>
        {months.map(({ date, cents }, index) => (
          <Pressable
            key={date}
            role="button"
            aria-label={`${format.date(date, 'monthYear')}: ${format.money(cents)}`}
            onPress={() => onChoose(index)}
            onHoverIn={() => onPoint(index)}
            onHoverOut={() => onPoint(null)}
            style={styles.month}
          >
            {index === chosen && (
              <>
                <View style={[styles.rule, { height }]} />
                <View style={[styles.dot, { top: depthOf(cents) - DOT / 2 }]} />
              </>
            )}

            {(months.length - 1 - index) % labelEvery === 0 && (
              <View style={styles.label}>
                <Text
                  variant={index === chosen ? 'tag' : 'caption'}
                  tone={index === chosen ? 'brand' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {format.date(date, 'month')}
                </Text>
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  curve: { position: 'absolute', inset: 0, overflow: 'hidden' },
  months: {
    flex: 1,
    flexDirection: 'row',
    marginTop: HEADROOM,
    marginLeft: AXIS_WIDTH,
  },
  month: { flex: 1, alignItems: 'center' },
  rule: { width: 1, backgroundColor: colors.accent, opacity: 0.4 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
}));
