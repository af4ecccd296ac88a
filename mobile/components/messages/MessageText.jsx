import { splitMentions } from '@curbloop/domain/messaging/mentions';
import { StyleSheet } from 'react-native';

import { useLinks } from '../../hooks/ui';
import { Text } from '../ui';

const LINK = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"])/;

function Linked({ text }) {
  const { openLink } = useLinks();

  return text.split(LINK).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        role="link"
        onPress={() => openLink(part)}
        style={styles.link}
      >
        {part}
      </Text>
    ),
  );
}

/** What someone wrote, with its mentions of `people` and its links picked out. */
export function MessageText({ text, people = [], color, variant = 'lead' }) {
  if (!text) return null;

  return (
    <Text variant={variant} color={color}>
      {splitMentions(text, people).map((part, index) =>
        part.userIds ? (
          <Text key={index} tone="brand" color={color} style={styles.mention}>
            {part.text}
          </Text>
        ) : (
          <Linked key={index} text={part.text} />
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  mention: { fontWeight: '700' },
  link: { textDecorationLine: 'underline' },
});
