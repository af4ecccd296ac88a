import { darkColors, lightColors } from './colors';
import { radius, size, space, type } from './metrics';

/** Each tone is a colour, and the tint that it can be read on. */
const tonesOf = (colors) => ({
  brand: { color: colors.brand, tint: colors.brandTint },
  success: { color: colors.brand, tint: colors.brandTint },
  error: { color: colors.error, tint: colors.errorTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  info: { color: colors.info, tint: colors.infoTint },
  violet: { color: colors.violet, tint: colors.violetTint },
  muted: { color: colors.muted, tint: colors.fill },
});

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  tones: tonesOf(colors),
  space,
  radius,
  size,
  type,
  shadow: {
    card: { boxShadow: `0 2px 8px rgba(8, 30, 22, ${isDark ? 0.25 : 0.06})` },
    raised: { boxShadow: `0 6px 20px rgba(8, 20, 16, ${isDark ? 0.5 : 0.16})` },
  },
});

export const themes = {
  light: createTheme(lightColors, false),
  dark: createTheme(darkColors, true),
};
