import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { TradeChips } from '@/components/ui/TradeChips';
import type { Currency } from '@/domain/currencies';
import type { PricedItem, Trade } from '@/domain/types';
import { space } from '@/theme';

import { CatalogueList } from './CatalogueList';

interface Props {
  trade: Trade;
  currency: Currency;
  /** The caller closes the sheet. */
  onPick: (item: PricedItem) => unknown;
  /** Offers a blank item too, named after the search. */
  onBlank?: (name: string) => unknown;
  onClose: () => void;
}

export function CatalogueSheet({ trade: firstTrade, currency, onPick, onBlank, onClose }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [trade, setTrade] = useState(firstTrade);
  return (
    <Sheet tall title={t('editor.addItem')} onClose={onClose}>
      <View style={styles.tools}>
        {onBlank && (
          <Button label={t('editor.blankItem')} icon="pencil-plus-outline" onPress={() => onBlank(search)} />
        )}
        <Field search label={t('catalogue.search')} value={search} onChangeText={setSearch} />
        <TradeChips filter value={trade} onChange={setTrade} />
      </View>
      <CatalogueList search={search} trade={trade} currency={currency} onPress={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.m, paddingHorizontal: space.m, paddingBottom: space.xs },
});
