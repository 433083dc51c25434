import { useCallback, type ReactElement } from 'react';

import { NoMatches } from '@/components/ui/NoMatches';
import { PagedList } from '@/components/ui/PagedList';
import type { CatalogueQuery } from '@/db/catalogue';
import type { Currency } from '@/domain/currencies';
import type { PricedItem } from '@/domain/types';
import { usePagedList } from '@/hooks/usePagedList';
import { searchCatalogue } from '@/redux/catalogueSlice';

import { CatalogueRow } from './CatalogueRow';

interface Props extends CatalogueQuery {
  currency: Currency;
  onPress: (item: PricedItem) => unknown;
  header?: ReactElement;
}

export function CatalogueList({ search, trade, currency, onPress, header }: Props) {
  const list = usePagedList(
    useCallback((limit: number) => searchCatalogue({ search, trade }, limit), [search, trade]),
    (state) => state.catalogue.revision,
  );
  return (
    <PagedList
      list={list}
      empty={<NoMatches />}
      ListHeaderComponent={header}
      renderItem={({ item }) => <CatalogueRow item={item} currency={currency} onPress={onPress} />}
    />
  );
}
