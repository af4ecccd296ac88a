import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { size, space } from '../../styles';
import { ProgressBar, Row, Stack, Text, Touchable } from '../ui';
import { Explanation } from './Explanation';

const SMALL_PHONE = 375;

/** Today's stops, for the header. `onOpen` gets the status that was pressed. */
export function TodayProgress({ jobs: { done, skipped, pending }, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayout();
  const total = done + skipped + pending;

  const link = (status, text) => (
    <Touchable onPress={() => onOpen(status)} style={styles.link}>
      {text}
    </Touchable>
  );

  const ofTotal =
    width < SMALL_PHONE
      ? t('of {{total}} done', { total: format.number(total) })
      : t('of {{total}} stops done', {
          count: total,
          total: format.number(total),
          defaultValue_one: 'of {{total}} stop done',
        });

  return (
    <View style={styles.today}>
      <Row wrap justify="between" gap="none">
        {link(
          'done',
          <Text variant="lead">
            <Text variant="display">{format.number(done)}</Text>{' '}
            {total > 0 ? ofTotal : t('stops today')}
          </Text>,
        )}

        <Row gap="md">
          {link(
            'skipped',
            <Text tone="muted">
              {t('{{number}} skipped', { number: format.number(skipped) })}
            </Text>,
          )}
          {link(
            'pending',
            <Text tone="muted">
              {t('{{number}} pending', { number: format.number(pending) })}
            </Text>,
          )}
        </Row>
      </Row>

      <Row gap="none" style={styles.progress}>
        <Stack flex>
          <ProgressBar
            value={done + skipped}
            max={total}
            label={t("Today's stops")}
          />
        </Stack>
        <Explanation
          title={t("Today's stops")}
          method={t(
            'Every visit dated today, on a route or not, except cancelled ones. Pending visits are still to do or under way. The bar fills as drivers complete or skip stops.',
          )}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  today: { marginTop: -space.sm, marginBottom: -space.lg },
  link: {
    minHeight: size.touch,
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
  progress: { marginTop: -space.sm, marginRight: -space.md, zIndex: -1 },
});
