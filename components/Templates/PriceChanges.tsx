import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PriceChange } from '@/domain/templatePrices';
import type { Template } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { money } from '@/i18n/format';
import { useAppDispatch } from '@/redux/hooks';
import { findPriceChanges, settlePriceChanges } from '@/redux/templatePriceThunks';
import { colours, radii, space } from '@/theme';
import { showDone } from '@/utils/toast';

interface Props {
  template: Template;
  style?: StyleProp<ViewStyle>;
}

const MOST_SHOWN_UNASKED = 4;

/** Old and new for each line whose catalogue price has moved. Shows nothing while there are none. */
export function PriceChanges({ template: { id, currency }, style }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: changes = [], error } = useLoaded(
    useCallback(() => findPriceChanges([id]), [id]),
    (state) => state.estimates.revision,
  );
  const [expanded, setExpanded] = useState(false);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  if (error !== undefined) return <Notice warning>{error}</Notice>;
  if (changes.length === 0) return null;

  const isTicked = (change: PriceChange) => ticks[change.id] ?? !change.chosen;
  const accepted = changes.filter(isTicked).map((change) => change.id);

  async function update() {
    await dispatch(settlePriceChanges(id, changes, accepted));
    showDone(t('templates.pricesUpdated'));
  }

  function renderChange(change: PriceChange) {
    const prices = { old: money(change.unitPrice, currency), new: money(change.newPrice, currency) };
    return (
      <Checkbox
        key={change.id}
        label={t('templates.priceChangeNamed', { name: change.name, ...prices })}
        checked={isTicked(change)}
        onChange={(ticked) => setTicks({ ...ticks, [change.id]: ticked })}
      >
        <View style={styles.change}>
          <Text>{change.name}</Text>
          <Text variant="name">{t('templates.priceChange', prices)}</Text>
          {change.chosen && (
            <Text variant="detail" colour="slate">
              {t('templates.chosenPrice')}
            </Text>
          )}
        </View>
      </Checkbox>
    );
  }

  return (
    <View style={[styles.panel, style]}>
      <Text variant="name" colour="amber">
        {t('templates.priceChanges', { count: changes.length })}
      </Text>
      {expanded || changes.length <= MOST_SHOWN_UNASKED ? (
        <>
          {changes.map(renderChange)}
          <Row wrap>
            <Button
              label={t('templates.keepPrices')}
              style={styles.button}
              onPress={() => dispatch(settlePriceChanges(id, changes, []))}
            />
            <Button
              label={t('templates.updatePrices')}
              style={styles.button}
              variant="add"
              disabled={accepted.length === 0}
              onPress={update}
            />
          </Row>
        </>
      ) : (
        <Button label={t('templates.showChanges')} onPress={() => setExpanded(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.m, padding: space.l, borderRadius: radii.card, backgroundColor: colours.notice },
  button: { flexGrow: 1 },
  change: { flex: 1 },
});
