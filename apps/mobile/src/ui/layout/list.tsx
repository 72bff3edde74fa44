import {
  use,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useEndRoom } from '../controls/floating-action.tsx';
import { flashList } from '../large-libraries.ts';
import { useIsUndisplayed } from '../navigation/navigation.ts';
import { metrics } from '../theme.ts';
import { Card } from './card.tsx';
import { PullContext } from './screen.tsx';
import { useNextPage, type PagedQuery } from './use-next-page.ts';

const DRAW_DISTANCE = 250;
/** FlashList draws and measures this many rows at a time, until they fill the screen. */
const ROWS_PER_MEASURING = 4;

interface Props<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  /** It scrolls with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
  /** Where more rows come from, as the end is reached. */
  paged?: PagedQuery;
}

/**
 * A cell's size arrives a moment after it is measured. If a search has shortened the list by then,
 * FlashList's handler for the old row throws, so the size goes to the cell's present handler.
 */
function Cell({ onLayout, ...cell }: ViewProps) {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => (handler.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => handler.current?.(event)} />;
}

/** A list of any length, which draws only the rows in view. Its screen must not scroll as well. */
export function List<Item extends { id: string }>({
  items,
  renderRow,
  header,
  empty,
  paged,
}: Props<Item>) {
  const FlashList = flashList.useCode().code?.FlashList;
  const pull = use(PullContext);
  const onEndReached = useNextPage(paged);
  const endRoom = useEndRoom();
  const isUndisplayed = useIsUndisplayed();
  // The rows in view are shown before those beyond it are drawn.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const topRow = useRef(0);
  const [leftAtRow, setLeftAtRow] = useState(0);
  useEffect(() => {
    if (isUndisplayed) setLeftAtRow(topRow.current);
  }, [isUndisplayed]);

  // Rows with no height all fit in view, so FlashList would draw every one.
  if (isUndisplayed || !FlashList) return null;
  return (
    <FlashList
      {...pull}
      initialScrollIndex={leftAtRow > 0 && leftAtRow < items.length ? leftAtRow : undefined}
      onViewableItemsChanged={({ viewableItems }) => {
        topRow.current = viewableItems[0]?.index ?? topRow.current;
      }}
      drawDistance={drawDistance}
      overrideProps={{ initialDrawBatchSize: ROWS_PER_MEASURING }}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card style={{ paddingVertical: 0, marginBottom: 8 }}>{renderRow(item)}</Card>
      )}
      CellRendererComponent={Cell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ marginBottom: metrics.gap }}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      // Otherwise a new search would stay scrolled to the row that was on top before it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: endRoom }}
    />
  );
}
