import { REACTIONS } from '@curbloop/domain/messaging/messages';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';
import { REACTION_LOOKS } from './looks';

/** The reactions that a message has. A tap joins in, or takes yours back. */
export function Reactions({ reactions, onToggle, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useMe();
  const given = Object.keys(REACTIONS).filter((name) => reactions[name]);

  if (given.length === 0) return null;

  return (
    <Row gap="xs" wrap style={[styles.row, style]}>
      {given.map((name) => {
        const { icon, tone } = REACTION_LOOKS[name];
        const isMine = reactions[name].includes(userId);

        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isMine}
            aria-label={`${t(REACTIONS[name])}: ${reactions[name].length}`}
            onPress={() => onToggle(name)}
            style={styles.target}
          >
            <Row gap="xs" style={[styles.chip, isMine && styles.mine]}>
              <Icon name={icon} tone={tone} size={15} />
              <Text variant="tag">{reactions[name].length}</Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function ReactionPicker({ reactions, onToggle }) {
  const { t } = useTranslation();
  const { userId } = useMe();

  return (
    <Row gap="none" justify="between">
      {Object.entries(REACTIONS).map(([name, label]) => {
        const isMine = Boolean(reactions[name]?.includes(userId));

        return (
          <IconButton
            key={name}
            {...REACTION_LOOKS[name]}
            role="checkbox"
            aria-checked={isMine}
            label={t(label)}
            variant={isMine ? 'filled' : 'tinted'}
            onPress={() => onToggle(name)}
          />
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  // The chips overlap the bubble's edge, and their targets reach past them.
  row: { marginTop: -16, marginBottom: -space.sm, marginHorizontal: space.sm },
  target: { minHeight: size.touch, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
