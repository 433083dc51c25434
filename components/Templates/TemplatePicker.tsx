import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { Currency } from '@/domain/currencies';
import { findStarter } from '@/domain/starters';
import type { TemplateEstimate, Trade } from '@/domain/types';
import { selectEstimate } from '@/redux/estimatesSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { loadOffer } from '@/redux/templateUseThunks';
import { space } from '@/theme';

import { AddStarterButton } from './AddStarterButton';
import { CurrencyNotice } from './CurrencyNotice';
import { OfferList } from './OfferList';
import { PriceChanges } from './PriceChanges';

interface Props {
  /** The project's. */
  trade: Trade;
  currency: Currency;
  preview: (template: TemplateEstimate) => ReactNode;
  /** The button that takes the previewed template. */
  action: (template: TemplateEstimate) => ReactNode;
  onClose: () => void;
}

/** A list and then a preview, in one dialog, since iOS cannot swap one modal for another in a single step. */
export function TemplatePicker({ trade, currency, preview, action, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [picked, setPicked] = useState<TemplateEstimate | null>(null);
  // Its prices can be updated from the preview. A starter is not in the store.
  const stored = useAppSelector((state) => picked && selectEstimate(state, picked.header.id));
  const template = stored?.type === 'template' ? stored : picked;

  return (
    <Dialog
      tall
      title={template?.header.name ?? t('templates.choose')}
      closeLabel={template ? t('common.back') : undefined}
      onClose={template ? () => setPicked(null) : onClose}
      actions={template && action(template)}
    >
      {/* Only hidden, so that going back finds the search as it was. */}
      <View style={template ? styles.hidden : styles.list}>
        <OfferList
          trade={trade}
          currency={currency}
          onPick={(id) => dispatch(loadOffer(id, currency)).then(setPicked)}
        />
      </View>
      {template && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.preview}>
          <CurrencyNotice saved={template.header.currency} used={currency} />
          <PriceChanges template={template.header} />
          {preview(template)}
          {findStarter(template.header.id) && (
            <>
              <Notice>{t('templates.startersHint')}</Notice>
              <AddStarterButton starter={template} />
            </>
          )}
        </ScrollView>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.xs },
  hidden: { display: 'none' },
  preview: { gap: space.m, padding: 2 },
});
