import { View } from 'react-native';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { PaneContext } from '../contexts';
import { Stack } from './Stack';
import { Surface } from './Surface';

export function SplitView({ list, detail, placeholder, listWidth = 380 }) {
  const styles = useStyles();
  const { isWide } = useLayout();

  return (
    <View style={styles.split}>
      <Stack
        flex={!isWide}
        style={isWide && [styles.list, { width: listWidth }]}
      >
        {list}
      </Stack>

      {isWide && (
        <Stack flex>
          <PaneContext value>
            {detail || (
              <Surface style={styles.placeholder}>{placeholder}</Surface>
            )}
          </PaneContext>
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  split: { flex: 1, flexDirection: 'row', gap: space.xl },
  list: { maxWidth: '46%' },
  placeholder: { flex: 1, justifyContent: 'center', marginBottom: space.xl },
}));
