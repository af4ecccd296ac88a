import { useTranslation } from 'react-i18next';

import { noticeLook } from '../../components/notifications';
import {
  ListRow,
  Menu,
  Pill,
  QueryState,
  Row,
  Screen,
  SwitchField,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import {
  useAutomaticMessages,
  useMessageSwitch,
} from '../../hooks/notifications';
import { useLayout } from '../../hooks/ui';

function MessageRow({ message, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const onOff = useMessageSwitch(message);
  const isEdited = Object.values(message.wordings).some(
    (wording) => wording.isEdited,
  );

  return (
    <ListRow
      {...(!isNarrow && noticeLook(message.kind))}
      title={message.title}
      hint={message.when}
      onPress={onPress}
      chevron
      action={
        <Row padding="sm">
          <SwitchField {...onOff} label={message.title} hideLabel />
        </Row>
      }
    >
      {isEdited && <Pill label={t('Your wording')} tone="info" />}
    </ListRow>
  );
}

export function AutomaticMessages({ navigation }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const messages = useAutomaticMessages();

  const groupsIn = (items) => [...new Set(items.map(({ group }) => group))];

  return (
    <Screen
      title={t('Automatic messages')}
      subtitle={
        services.sms
          ? t('Sent in the app, by email, and by text with consent')
          : t('Sent in the app and by email')
      }
    >
      <QueryState query={messages}>
        {({ items }) =>
          groupsIn(items).map((group) => (
            <Menu key={group} title={group}>
              {items
                .filter((message) => message.group === group)
                .map((message) => (
                  <MessageRow
                    key={message.kind}
                    message={message}
                    onPress={() =>
                      navigation.navigate('AutomaticMessage', {
                        kind: message.kind,
                      })
                    }
                  />
                ))}
            </Menu>
          ))
        }
      </QueryState>
    </Screen>
  );
}
