import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/ui';
import { Card, IconButton, OnHeaderContext, Sheet, Text } from '../ui';

/** A figure's ⓘ: its `method` in words, and the `working` behind today's value. */
export function Explanation({ title, value, working, method }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        variant="plain"
        icon="information-outline"
        iconSize={18}
        label={t('How it is worked out: {{title}}', { title })}
        onPress={sheet.open}
      />

      <OnHeaderContext value={false}>
        <Sheet
          size="small"
          visible={sheet.visible}
          onClose={sheet.close}
          title={title}
          subtitle={t('How it is worked out')}
        >
          {Boolean(value) && (
            <Card tint="brand" gap="xs">
              <Text variant="display" tone="brand" align="center">
                {value}
              </Text>
              {Boolean(working) && <Text align="center">{working}</Text>}
            </Card>
          )}

          <Text variant="lead">{method}</Text>
        </Sheet>
      </OnHeaderContext>
    </>
  );
}
