import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueSheet } from '@/components/CatalogueSearch/CatalogueSheet';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { lineFromCatalogue } from '@/domain/lineItems';
import type { Estimate, PricedItem } from '@/domain/types';
import { money } from '@/i18n/format';
import { selectTotals } from '@/redux/estimatesSlice';
import { newId } from '@/utils/newId';
import { showDone } from '@/utils/toast';

import { LineList } from './LineList';
import { TotalsCard } from './TotalsCard';
import { useLineActions } from './useLineActions';

interface Props {
  estimate: Estimate;
  title: string;
  /** Tiles in the header. */
  actions?: ReactNode;
  /** Cards above the lines. */
  top?: ReactElement;
  /** Cards below the totals. */
  bottom?: ReactNode;
  /** Floating buttons to the left of Add item. */
  floating?: ReactNode;
}

/** The lines and totals that projects and templates share. */
export function EstimateEditor({ estimate, title, actions, top, bottom, floating }: Props) {
  const { t } = useTranslation();
  const { id, trade, currency } = estimate.header;
  const lineActions = useLineActions(id);
  // The id that the line will have, so that a double tap adds it once.
  const [addingId, setAddingId] = useState<string | null>(null);
  const [highlight, setHighlight] = useState<{ id: string } | null>(null);

  async function addFromCatalogue(lineId: string, item: PricedItem) {
    const existing = estimate.items.find((line) => line.catalogueItemId === item.id);
    if (existing) showDone(t('editor.alreadyAdded', { name: existing.name }));
    else if (!(await lineActions.put(lineFromCatalogue(lineId, item)))) return;
    setAddingId(null);
    setHighlight({ id: existing?.id ?? lineId });
  }

  function addBlank(name: string) {
    setAddingId(null);
    // The router decodes a parameter once more than it encodes it.
    return lineActions.open({ name: encodeURIComponent(name) });
  }

  return (
    <Screen
      title={title}
      subtitle={t('editor.totalIs', { total: money(selectTotals(estimate).total, currency) })}
      actions={actions}
      floating={
        <>
          {floating}
          <FloatingButton
            grow
            layout="stacked"
            label={t('editor.addItem')}
            icon="plus"
            variant="add"
            onPress={() => setAddingId(newId())}
          />
        </>
      }
    >
      <LineList
        estimate={estimate}
        highlight={highlight}
        top={top}
        bottom={
          <>
            <TotalsCard estimate={estimate} />
            {bottom}
          </>
        }
      />
      {addingId !== null && (
        <CatalogueSheet
          trade={trade}
          currency={currency}
          onPick={(item) => addFromCatalogue(addingId, item)}
          onBlank={addBlank}
          onClose={() => setAddingId(null)}
        />
      )}
    </Screen>
  );
}
