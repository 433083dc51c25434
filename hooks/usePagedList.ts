import { useCallback, useState } from 'react';

import type { AppThunk } from '@/redux/store';

import { useLoaded, type Loaded, type SelectRevision } from './useLoaded';

const FIRST_PAGE = 16;

export interface PagedRows<Row> extends Loaded<Row[]> {
  loadMore: () => void;
  /** Changes with each new search or filter. */
  query: unknown;
}

/** Reads only as many rows as have been scrolled to. A new `load`, as for a new search, starts again from the top. */
export function usePagedList<Row>(
  load: (limit: number) => AppThunk<Row[]>,
  selectRevision: SelectRevision,
): PagedRows<Row> {
  const [grown, setGrown] = useState({ load, limit: FIRST_PAGE });
  const limit = grown.load === load ? grown.limit : FIRST_PAGE;
  const loaded = useLoaded(
    useCallback(() => load(limit), [load, limit]),
    selectRevision,
  );
  const loadMore = () => {
    if ((loaded.data?.length ?? 0) >= limit) setGrown({ load, limit: limit * 2 });
  };
  return { ...loaded, loadMore, query: load };
}
