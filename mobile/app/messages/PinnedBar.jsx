import { useTranslation } from 'react-i18next';

import { FoundMessage, useWords } from '../../components/messages';
import { Icon, Menu, Sheet, Text, Touchable } from '../../components/ui';
import { usePins } from '../../hooks/messages';
import { makeStyles, useDisclosure } from '../../hooks/ui';

/** The latest pin, leading to its message, or to the list where there are more. */
export function PinnedBar({ thread, onJump }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const list = useDisclosure();
  const pins = usePins(thread);
  const [latest, ...others] = pins;

  if (!latest) return null;

  function pick({ seq }) {
    list.close();
    onJump(seq);
  }

  return (
    <>
      <Touchable
        onPress={others.length > 0 ? list.open : () => pick(latest)}
        style={styles.bar}
      >
        <Icon name="pin" size={18} tone="brand" label={t('Pinned')} />
        <Text flex numberOfLines={1}>
          {words.summaryOf(latest)}
        </Text>
        {others.length > 0 && (
          <Text variant="tag" tone="brand">{`+${others.length}`}</Text>
        )}
      </Touchable>

      <Sheet visible={list.visible} onClose={list.close} title={t('Pinned')}>
        <Menu plain>
          {pins.map((message) => (
            <FoundMessage key={message.id} message={message} onPress={pick} />
          ))}
        </Menu>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginTop: space.sm,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.brandTint,
    ...shadow.card,
  },
}));
