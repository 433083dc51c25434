import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { NoMatches } from '@/components/ui/NoMatches';
import { PagedList } from '@/components/ui/PagedList';
import type { Currency } from '@/domain/currencies';
import type { Trade } from '@/domain/types';
import { usePagedList } from '@/hooks/usePagedList';
import { offerTemplates } from '@/redux/templateListThunks';
import { space } from '@/theme';

import { GroupHeading } from './GroupHeading';
import { TemplateRow } from './TemplateRow';

interface Props {
  trade: Trade;
  currency: Currency;
  onPick: (id: string) => unknown;
}

export function OfferList({ trade, currency, onPick }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = usePagedList(
    useCallback(
      (limit: number) => offerTemplates({ search, trade }, currency, limit),
      [search, trade, currency],
    ),
    (state) => state.estimates.revision,
  );

  function pick(id: string) {
    Keyboard.dismiss();
    return onPick(id);
  }

  return (
    <>
      <Field search label={t('templates.search')} value={search} onChangeText={setSearch} />
      <PagedList
        list={list}
        empty={<NoMatches />}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <>
            {item.group !== list.data?.[index - 1]?.group && (
              <GroupHeading
                title={t(`templates.groups.${item.group}`, { trade: t(`common.trades.${trade}`) })}
              />
            )}
            <TemplateRow template={item} onPress={() => pick(item.id)} />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The cards bring their own margin, which their shadows need.
  list: { marginHorizontal: -space.m },
  content: { paddingBottom: space.m },
});
