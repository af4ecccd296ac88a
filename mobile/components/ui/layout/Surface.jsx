import { View } from 'react-native';

import { makeStyles, useTheme } from '../../../hooks/ui';
import { OnHeaderContext } from '../contexts';

/** The ground that every kind of card shares. */
export function Surface({ selected, tint, style, ...rest }) {
  const styles = useStyles();
  const fill = useTheme().tones[tint]?.tint;

  return (
    <OnHeaderContext value={false}>
      <View
        {...rest}
        style={[
          styles.surface,
          fill ? { backgroundColor: fill, borderColor: fill } : styles.raised,
          selected && styles.selected,
          style,
        ]}
      />
    </OnHeaderContext>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  surface: { borderRadius: radius.md, borderWidth: 1 },
  raised: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    ...shadow.card,
  },
  selected: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
}));
