import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollFrame } from './ScrollFrame';

/** Keeps a few lines of context above the anchor. */
const ANCHOR_TOP_MARGIN = 90;
const CONTEXT_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

export interface ListAnchor {
  index: number;
  /** The position within a tall row, from 0 to 1. Without it, the row goes to the very top. */
  fraction?: number;
}

interface AnchoredListProps<Row> extends FlashListProps<Row> {
  data: Row[];
  keyExtractor: (row: Row) => string;
  /** Each new object scrolls the list. Undefined leaves it where it is. */
  anchor: ListAnchor | undefined;
}

async function scrollToAnchor<Row>(
  list: FlashListRef<Row>,
  { index, fraction }: ListAnchor,
): Promise<void> {
  const topMargin = fraction === undefined ? 0 : ANCHOR_TOP_MARGIN;
  await list.scrollToIndex({ index, viewOffset: -topMargin });
  // A row's height is known only once it is rendered.
  const offsetInRow = (list.getLayout(index)?.height ?? 0) * (fraction ?? 0);
  await list.scrollToIndex({ index, viewOffset: offsetInRow - topMargin });
}

function PagedList<Row>({
  data,
  anchor,
  initialStartIndex,
  ...listProps
}: AnchoredListProps<Row> & { initialStartIndex: number }): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [scrollMutex] = useState(() => new Mutex());
  const [isLoaded, setIsLoaded] = useState(false);
  const [reachedAnchor, setReachedAnchor] = useState<ListAnchor>();
  const [startIndex, setStartIndex] = useState(initialStartIndex);
  const listedRows = useMemo(() => data.slice(startIndex), [data, startIndex]);

  const scrollIfCurrent = useEffectEvent(async (queuedAnchor: ListAnchor) => {
    if (queuedAnchor !== anchor || !listRef.current) return;
    await scrollToAnchor(listRef.current, { ...anchor, index: anchor.index - startIndex });
    setReachedAnchor(anchor);
  });
  useEffect(() => {
    // FlashList scrolls in several steps, and two scrolls at once would interleave theirs.
    if (isLoaded && anchor) void scrollMutex.runExclusive(() => scrollIfCurrent(anchor));
  }, [anchor, isLoaded, scrollMutex]);

  const prependPage = (): void => setStartIndex(Math.max(0, startIndex - PAGE_ROW_COUNT));
  return (
    <ScrollFrame>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          {...listProps}
          ref={listRef}
          data={listedRows}
          onScroll={(event) => {
            scrollProps.onScroll?.(event);
            listProps.onScroll?.(event);
          }}
          onLoad={() => setIsLoaded(true)}
          onStartReached={reachedAnchor === anchor ? prependPage : undefined}
        />
      )}
    </ScrollFrame>
  );
}

/**
 * A list that can jump to any row. FlashList estimates the heights of the rows that it skips, so a
 * long jump would miss. This list restarts just before each anchor, and prepends rows on the way up.
 */
export function AnchoredList<Row>({ anchor, ...listProps }: AnchoredListProps<Row>): ReactNode {
  const [latestAnchor, setLatestAnchor] = useState(anchor);
  if (anchor && anchor !== latestAnchor) setLatestAnchor(anchor);

  const contextIndex = Math.max(0, (latestAnchor?.index ?? 0) - CONTEXT_ROW_COUNT);
  const startIndex = contextIndex - (contextIndex % PAGE_ROW_COUNT);
  return (
    <PagedList
      key={startIndex}
      {...listProps}
      anchor={latestAnchor}
      initialStartIndex={startIndex}
    />
  );
}
