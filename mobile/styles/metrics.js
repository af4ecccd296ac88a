export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = { xs: 6, sm: 12, md: 18, lg: 24, xl: 32, round: 999 };

export const size = {
  touch: 44,
  control: 48,
  narrow: 360,
  readable: 720,
  wide: 900,
  widest: 1200,
};

const font = (fontSize, lineHeight, fontWeight) => ({
  fontSize,
  lineHeight,
  fontWeight,
});

export const type = {
  display: font(32, 38, '700'),
  title: font(22, 28, '700'),
  heading: font(18, 24, '700'),
  strong: font(16, 22, '600'),
  lead: font(16, 22, '400'),
  label: font(14, 20, '600'),
  body: font(14, 20, '400'),
  tag: font(12, 16, '700'),
  caption: font(12, 16, '400'),
};
