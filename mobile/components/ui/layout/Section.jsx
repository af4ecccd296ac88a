import { StyleSheet } from 'react-native';

import { space } from '../../../styles';
import { Titles } from '../display/Titles';
import { Row, Stack } from './Stack';

export function Section({ title, hint, action, children }) {
  return (
    <Stack gap="sm">
      <Row style={styles.heading}>
        <Titles
          title={title}
          hint={hint}
          variant="heading"
          level={2}
          aside={action}
        />
      </Row>

      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.xs, marginTop: space.sm },
});
