import { View } from 'react-native';

import { makeStyles } from '../../../hooks/ui';
import { IconDisc } from './IconDisc';

const TONES = ['brand', 'info', 'warning', 'violet'];

function initialsOf(name) {
  const letters = name
    .split(/\s+/)
    .map((word) => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean);

  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

const toneOf = (name) =>
  TONES[
    [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) %
      TONES.length
  ];

export function Avatar({ name, size = 40, online }) {
  const styles = useStyles();
  const initials = initialsOf(name ?? '');

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <IconDisc
        icon={initials ? undefined : 'account'}
        text={initials}
        tone={toneOf(name ?? '')}
        size={size}
      />

      {online && <View style={styles.online} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  online: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
