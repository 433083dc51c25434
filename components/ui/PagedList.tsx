import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { PagedRows } from '@/hooks/usePagedList';

import { LoadState } from './LoadState';
import { useScrollContentStyle } from './Screen';

interface Props<Row> extends Omit<FlatListProps<Row>, 'data'> {
  list: PagedRows<Row>;
  empty: ReactElement;
}

/** A `usePagedList` with its empty, loading and error states. */
export function PagedList<Row extends { id: string }>({ list, empty, ...props }: Props<Row>) {
  return (
    <FlatList
      data={list.data}
      keyExtractor={(row) => row.id}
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
