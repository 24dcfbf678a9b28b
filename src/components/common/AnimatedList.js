import { useCallback } from 'react';
import Animated from 'react-native-reanimated';
import { useRowChange } from '../../hooks/useRowChange';
import { VirtualList } from './VirtualList';

const DURATION_MS = 220;
const TYPICAL_ROW_HEIGHT = 68;
const TIMING = {
  animationDuration: DURATION_MS,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
};
const FADE_IN = {
  ...TIMING,
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
};
const COLLAPSE = {
  ...TIMING,
  animationName: { from: { height: TYPICAL_ROW_HEIGHT }, to: { height: 0 } },
};

const getRowKey = row => row.key;
const getRowType = row => row.type;

/**
 * A VirtualList of memoized `{key, type?}` rows, in which an added row fades in and the space of a
 * removed row collapses. Mount and unmount animations would not do: the list recycles its rows.
 */
export function AnimatedList({ rows, renderRow, viewKey, ...listProps }) {
  const change = useRowChange(rows, viewKey, DURATION_MS);

  const renderItem = useCallback(
    ({ item: row, index }) =>
      row.type === 'removed' ? (
        <Animated.View key={row.key} style={COLLAPSE} />
      ) : (
        <Animated.View style={change?.addedKeys.has(row.key) && FADE_IN}>
          {renderRow(row, index)}
        </Animated.View>
      ),
    [change, renderRow],
  );

  return (
    <VirtualList
      data={change?.rows ?? rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      viewKey={viewKey}
      {...listProps}
    />
  );
}
