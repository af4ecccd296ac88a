import { View } from 'react-native';

import { makeStyles, useLayout } from '../../../hooks/ui';
import { PaneContext } from '../contexts';
import { Stack } from './Stack';
import { Surface } from './Surface';

/** While the list `isEmpty` there is nothing to choose, so it stands alone. */
export function SplitView({
  list,
  detail,
  placeholder,
  isEmpty,
  listWidth = 380,
}) {
  const styles = useStyles();
  const isSplit = useLayout().isWide && (!isEmpty || Boolean(detail));

  return (
    <View style={styles.split}>
      <Stack
        flex={!isSplit}
        style={isSplit && [styles.list, { width: listWidth }]}
      >
        {list}
      </Stack>

      {isSplit && (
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
