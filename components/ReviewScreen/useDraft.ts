import { useCallback, useRef, useState } from 'react';

import type { Draft } from '@/domain/draft';
import type { DraftEdit } from '@/domain/draftEdits';
import { flushPendingEdits } from '@/utils/pendingEdits';

/** The draft being edited. Nothing is stored until it is added to the estimate. */
export function useDraft(initial: Draft) {
  const [draft, setDraft] = useState(initial);
  const [edited, setEdited] = useState(false);
  // A flushed field edits the draft before React has rendered the result.
  const latest = useRef(initial);

  const edit = useCallback((change: DraftEdit) => {
    latest.current = change(latest.current);
    setDraft(latest.current);
    setEdited(true);
  }, []);

  /** The draft with every half-typed value in it, or null if one is invalid. */
  const settle = async () => ((await flushPendingEdits()) ? latest.current : null);

  return { draft, edited, edit, settle };
}
