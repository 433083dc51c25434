import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { TradeChips } from '@/components/ui/TradeChips';
import { useLoaded } from '@/hooks/useLoaded';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { addStarters, listStarters } from '@/redux/starterThunks';

import { StarterRow } from './StarterRow';

export function StartersScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [trade, setTrade] = useState(useAppSelector((state) => state.preferences.lastTrade));
  const { data, error, retry } = useLoaded(
    useCallback(() => listStarters(trade), [trade]),
    (state) => state.estimates.revision,
  );
  const missing = data?.filter(({ added }) => !added).map(({ template }) => template) ?? [];

  return (
    <Screen
      title={t('templates.starters')}
      toolbar={<TradeChips filter value={trade} onChange={setTrade} />}
      floating={
        missing.length > 0 && (
          <FloatingButton
            label={t('templates.addAll')}
            icon="playlist-plus"
            variant="add"
            onPress={() => dispatch(addStarters(missing))}
          />
        )
      }
    >
      <ScrollBody>
        <Card>
          <Notice>{t('templates.startersHint')}</Notice>
        </Card>
        {data?.map((starter) => <StarterRow key={starter.template.header.id} {...starter} />) ?? (
          <LoadState error={error} retry={retry} />
        )}
      </ScrollBody>
    </Screen>
  );
}
