import { router } from 'expo-router';
import { useMemo } from 'react';

import { moveLine, putLine, withQuantity } from '@/domain/lineItems';
import type { DecimalText, LineItem } from '@/domain/types';
import { t } from '@/i18n';
import { editItems } from '@/redux/estimateThunks';
import { useAppDispatch } from '@/redux/hooks';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { showDone } from '@/utils/toast';

export type LineActions = ReturnType<typeof useLineActions>;

/** What can be done to an estimate's lines. The object stays the same, so that rows need not render again. */
export function useLineActions(estimateId: string) {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const edit = (change: (lines: LineItem[]) => LineItem[]) => dispatch(editItems(estimateId, change));
    const positionOf = (lines: LineItem[], id: string) => lines.findIndex((line) => line.id === id);
    return {
      put: (line: LineItem) => edit((lines) => putLine(lines, line)),
      moveTo: (id: string, position: number) => edit((lines) => moveLine(lines, id, position)),
      moveBy: (id: string, places: number) =>
        edit((lines) => moveLine(lines, id, positionOf(lines, id) + places)),
      setQuantity: (id: string, quantity: DecimalText) =>
        edit((lines) => lines.map((line) => (line.id === id ? withQuantity(line, quantity) : line))),

      /** Opens a stored line, or a new one. */
      async open(line: { itemId: string } | { name: string }) {
        if (await flushPendingEdits())
          router.navigate({ pathname: '/line-item', params: { estimateId, ...line } });
      },

      async remove(line: LineItem) {
        let position = 0;
        const removed = await edit((lines) => {
          position = positionOf(lines, line.id);
          return lines.filter(({ id }) => id !== line.id);
        });
        const restore = () => edit((lines) => moveLine(putLine(lines, line), line.id, position));
        if (removed)
          showDone(t('editor.deleted', { name: line.name }), { label: t('common.undo'), onPress: restore });
        return removed;
      },
    };
  }, [dispatch, estimateId]);
}
