import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueSheet } from '@/components/CatalogueSearch/CatalogueSheet';
import { MeasureForm } from '@/components/Measure/MeasureForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { addExtra, setQuantities } from '@/domain/draftEdits';
import { draftOutcome, linesBeside } from '@/domain/draftLines';
import { lineFromCatalogue } from '@/domain/lineItems';
import type { LineItem, PricedItem, Project } from '@/domain/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAppDispatch } from '@/redux/hooks';
import { finishReview, type Review } from '@/redux/reviewThunks';
import { newId } from '@/utils/newId';
import { showDone } from '@/utils/toast';

import { DraftFooter } from './DraftFooter';
import { DraftList } from './DraftList';
import { DraftTools } from './DraftTools';
import { PriceDialog } from './PriceDialog';
import { ReviewContext, type ReviewActions } from './reviewContext';
import { useDraft } from './useDraft';

interface Props {
  project: Project;
  review: Review;
}

type OpenDialog = { kind: 'catalogue' } | { kind: 'price' | 'measure'; line: LineItem };

export function DraftReview({ project, review }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { draft, edited, edit, settle } = useDraft(review.draft);
  const allowLeaving = useLeaveGuard(edited);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const { lines, repeats } = useMemo(() => draftOutcome(draft), [draft]);
  const { currency } = project;
  const close = () => setDialog(null);

  const actions = useMemo<ReviewActions>(
    () => ({
      currency,
      edit,
      editPrice: (line) => setDialog({ kind: 'price', line }),
      measure: (line) => setDialog({ kind: 'measure', line }),
    }),
    [currency, edit],
  );

  function addMissedItem(item: PricedItem) {
    edit(addExtra(lineFromCatalogue(newId(), item)));
    close();
  }

  async function addToEstimate() {
    const settled = await settle();
    if (!settled || !(await dispatch(finishReview(project.id, { ...review, draft: settled })))) return;
    allowLeaving();
    router.dismissTo(`/project/${project.id}`);
    if (lines.length > 0) showDone(t('review.added', { count: lines.length }));
  }

  return (
    <ReviewContext value={actions}>
      <Screen
        title={t('review.title')}
        subtitle={project.title}
        actions={
          <Button
            label={t('review.addItem')}
            icon="plus"
            layout="stacked"
            onPress={() => setDialog({ kind: 'catalogue' })}
          />
        }
        toolbar={<DraftTools draft={draft} repeats={repeats} />}
        floating={<DraftFooter lines={lines} pricing={project} onAdd={addToEstimate} />}
      >
        <DraftList review={{ ...review, draft }} repeats={repeats} />
      </Screen>
      {dialog?.kind === 'catalogue' && (
        <CatalogueSheet trade={project.trade} currency={currency} onPick={addMissedItem} onClose={close} />
      )}
      {dialog?.kind === 'price' && <PriceDialog line={dialog.line} onClose={close} />}
      {dialog?.kind === 'measure' && (
        <MeasureForm
          line={dialog.line}
          lines={linesBeside(draft, dialog.line)}
          onApply={(quantities) => edit(setQuantities(quantities))}
          onClose={close}
        />
      )}
    </ReviewContext>
  );
}
