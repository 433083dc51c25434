import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { PagedRows } from '@/hooks/usePagedList';

import { LoadState } from './LoadState';
import { useScrollContentStyle } from './Screen';

interface Props<Row> extends Omit<FlatListProps<Row>, 'data'> {
  list: PagedRows<Row>;
  empty: ReactElement;
}

const SCREENFUL = 7;

/** A `usePagedList` with its empty, loading and error states. */
export function PagedList<Row>({ list, empty, ...props }: Props<Row>) {
  const view = useRef<FlatList<Row>>(null);
  useEffect(() => view.current?.scrollToOffset({ offset: 0, animated: false }), [list.query]);
  // The first screenful changes at once, and the rows below it follow.
  const rows = list.data ?? [];
  const below = useDeferredValue(list.data)?.slice(SCREENFUL, rows.length) ?? [];
  return (
    <FlatList
      ref={view}
      data={[...rows.slice(0, SCREENFUL), ...below]}
      // By position, so that a new search fills in the rows that are there, which is far quicker than making new ones.
      keyExtractor={(_row, index) => String(index)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.25}
      windowSize={5}
      ListEmptyComponent={list.data ? empty : <LoadState error={list.error} retry={list.retry} />}
      contentContainerStyle={useScrollContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
