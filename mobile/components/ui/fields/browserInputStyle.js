/** The CSS that fits one of the browser's own inputs into an InputBox. */
export const browserInputStyle = (
  { colors, isDark, space, size, type },
  hasValue,
) => ({
  flex: 1,
  minWidth: 0,
  height: size.control - 2,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: hasValue ? colors.text : colors.muted,
  colorScheme: isDark ? 'dark' : 'light',
  font: `${type.lead.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
});
