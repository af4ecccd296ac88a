import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles';
import { RowInsetContext } from '../contexts';
import { Divider } from '../layout/Divider';
import { Section } from '../layout/Section';
import { Surface } from '../layout/Surface';

export function Menu({ title, action, plain, children }) {
  const inset = plain ? space.sm : space.lg;

  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider inset={inset} />}
      {row}
    </Fragment>
  ));

  if (rows.length === 0) return null;

  const menu = (
    <RowInsetContext value={inset}>
      {plain ? (
        <View style={styles.plain}>{rows}</View>
      ) : (
        <Surface style={styles.card}>{rows}</Surface>
      )}
    </RowInsetContext>
  );

  return title ? (
    <Section title={title} action={action}>
      {menu}
    </Section>
  ) : (
    menu
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  plain: { marginHorizontal: -space.sm, marginVertical: -space.xs },
});
