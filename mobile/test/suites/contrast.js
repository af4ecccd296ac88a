import { themes } from '../../styles';

const WEIGHTS = [0.2126, 0.7152, 0.0722];

const linear = (share) =>
  share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;

const luminance = (hex) =>
  hex
    .match(/\w\w/g)
    .reduce(
      (sum, pair, index) =>
        sum + WEIGHTS[index] * linear(parseInt(pair, 16) / 255),
      0,
    );

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);

  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])('%s text meets WCAG AA on its grounds', (name) => {
  const { colors, tones } = themes[name];

  const pairs = [
    ...Object.values(tones).flatMap(({ color, tint }) => [
      [color, tint],
      [color, colors.card],
      [color, colors.page],
      [colors.onBrand, color],
      [colors.text, tint],
    ]),
    ...colors.series.map((fill) => [colors.onBrand, fill]),
    ...colors.header.map((ground) => [colors.onHeaderMuted, ground]),
  ];

  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
