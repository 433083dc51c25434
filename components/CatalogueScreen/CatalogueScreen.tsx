import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueList } from '@/components/CatalogueSearch/CatalogueList';
import { Field } from '@/components/ui/Field';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { TradeChips } from '@/components/ui/TradeChips';
import type { PricedItem } from '@/domain/types';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';

import { HourlyRateCard } from './HourlyRateCard';
import { OwnItemDialog } from './OwnItemDialog';
import { PriceDialog } from './PriceDialog';

export function CatalogueScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trade = useAppSelector((state) => state.preferences.catalogueTrade);
  const currency = useAppSelector((state) => state.company.defaultCurrency);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<PricedItem | 'new' | null>(null);
  const close = () => setEditing(null);

  function dialog(item: PricedItem | 'new') {
    if (item === 'new') return <OwnItemDialog trade={trade} onClose={close} />;
    return item.builtIn ? (
      <PriceDialog item={item} onClose={close} />
    ) : (
      <OwnItemDialog trade={trade} item={item} onClose={close} />
    );
  }

  return (
    <Screen
      tab
      title={t('common.tabs.catalogue')}
      toolbar={
        <>
          <Field search label={t('catalogue.search')} value={search} onChangeText={setSearch} />
          <TradeChips
            filter
            value={trade}
            onChange={(catalogueTrade) => dispatch(setPreferences({ catalogueTrade }))}
          />
        </>
      }
      floating={
        <FloatingButton
          label={t('catalogue.newItem')}
          icon="plus"
          variant="add"
          onPress={() => setEditing('new')}
        />
      }
    >
      <CatalogueList
        search={search}
        trade={trade}
        currency={currency}
        onPress={setEditing}
        header={search === '' ? <HourlyRateCard key={trade} trade={trade} /> : undefined}
      />
      {editing && dialog(editing)}
    </Screen>
  );
}
