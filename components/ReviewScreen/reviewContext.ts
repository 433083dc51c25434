import { createContext, useContext } from 'react';

import type { Currency } from '@/domain/currencies';
import type { DraftEdit } from '@/domain/draftEdits';
import type { LineItem } from '@/domain/types';

/** What every card and line needs. It keeps its identity, so an edit redraws only the lines that it changes. */
export interface ReviewActions {
  currency: Currency;
  edit: (change: DraftEdit) => void;
  editPrice: (line: LineItem) => void;
  measure: (line: LineItem) => void;
}

export const ReviewContext = createContext<ReviewActions | null>(null);

export function useReview(): ReviewActions {
  const actions = useContext(ReviewContext);
  if (!actions) throw new Error('useReview needs a ReviewContext');
  return actions;
}
