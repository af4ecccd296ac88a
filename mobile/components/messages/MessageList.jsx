import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Button, IconButton } from '../ui';

const NEAR_THE_END = 120;

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const idOf = ({ message }) => message.id;
const kindOf = ({ message }) => message.kind;

/** Rows that grow from the bottom, and follow new ones unless scrolled away. */
export function MessageList({
  rows,
  renderRow,
  startIndex,
  transcript,
  unseenCount,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initialIndex] = useState(startIndex);
  const isDrawn = useRef(false);
  const { hasOlder, hasNewer, isAway, isExtending, loadOlder, loadNewer } =
    transcript;

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const below =
      contentSize.height - layoutMeasurement.height - contentOffset.y;

    transcript.setAway(below > NEAR_THE_END);
  }

  return (
    <View role="log" aria-label={t('Messages')} style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={idOf}
        getItemType={kindOf}
        renderItem={({ item }) => (
          <View style={item === rows.at(-1) && styles.last}>
            {renderRow(item)}
          </View>
        )}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={hasNewer ? undefined : FROM_THE_BOTTOM}
        ListHeaderComponent={
          hasOlder ? (
            <Button
              size="small"
              variant="quiet"
              label={t('Earlier messages')}
              loading={isExtending}
              onPress={loadOlder}
            />
          ) : null
        }
        onLoad={() => (isDrawn.current = true)}
        onStartReached={() => isDrawn.current && loadOlder()}
        onStartReachedThreshold={0.5}
        onEndReached={loadNewer}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...Platform.select({
          web: { tabIndex: 0 },
          default: { keyboardDismissMode: 'on-drag' },
        })}
      />

      {(isAway || hasNewer) && (
        <IconButton
          icon="chevron-double-down"
          label={t('Go to the latest')}
          variant="tinted"
          badge={unseenCount}
          onPress={transcript.showLatest}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, shadow }) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: space.md },
  // On the row, since FlashList leaves its own padding out when it aligns to the end.
  last: { paddingBottom: space.xxl },
  latest: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    ...shadow.raised,
  },
}));
