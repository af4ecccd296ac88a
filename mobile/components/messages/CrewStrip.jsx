import { greetingName } from '@curbloop/domain/names';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radius, space } from '../../styles';
import { Avatar, Text, Touchable } from '../ui';

/** The team, those on shift first. A tap opens a direct message. */
export function CrewStrip({ people, onPick }) {
  const { t } = useTranslation();
  const ordered = [...people].sort((a, b) => b.onShift - a.onShift);

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {ordered.map(({ id, name, onShift }) => (
        <Touchable
          key={id}
          aria-label={
            onShift
              ? t('Message {{name}}, on shift', { name })
              : t('Message {{name}}', { name })
          }
          onPress={() => onPick(id)}
          style={styles.person}
        >
          <Avatar name={name} size={48} online={onShift} />
          <Text variant="tag" numberOfLines={1} style={styles.name}>
            {greetingName(name)}
          </Text>
          {onShift && (
            <Text variant="caption" tone="brand" numberOfLines={1}>
              {t('On shift')}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  person: {
    width: 68,
    alignItems: 'center',
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  name: { marginTop: space.xs },
});
