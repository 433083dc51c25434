import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { MeasureDialog } from '@/components/Measure/MeasureDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { useScrollContentStyle } from '@/components/ui/Screen';
import type { Estimate, LineItem } from '@/domain/types';
import { showError } from '@/utils/toast';

import { LineRow } from './LineRow';
import { useLineActions } from './useLineActions';

interface Props {
  estimate: Estimate;
  /** A line to mark and bring into view. A new object does so again. */
  highlight: { id: string } | null;
  top?: ReactElement;
  bottom: ReactElement;
}

const keyOf = (line: LineItem) => line.id;
const SCROLL_RETRY_MS = 80;

export function LineList({ estimate, highlight, top, bottom }: Props) {
  const { t } = useTranslation();
  const { header, items } = estimate;
  const actions = useLineActions(header.id);
  const list = useRef<FlatList<LineItem>>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [measuring, setMeasuring] = useState<LineItem | null>(null);
  // A dropped row stays where it was dropped while the new order is stored.
  const [dropped, setDropped] = useState<LineItem[] | null>(null);
  const lines = dropped ?? items;

  const reveal = useCallback((index: number) => {
    if (index >= 0 && index < (list.current?.props.data?.length ?? 0))
      list.current?.scrollToIndex({ index, viewPosition: 0.4 });
  }, []);
  useEffect(() => {
    reveal(Array.from(list.current?.props.data ?? []).findIndex((line) => line.id === highlight?.id));
  }, [highlight, reveal]);

  async function drop({ data, from, to }: DragEndParams<LineItem>) {
    const moved = data[to];
    if (from === to || !moved) return;
    setDropped(data);
    await actions.moveTo(moved.id, to).catch(showError);
    setDropped(null);
  }

  const firstId = lines[0]?.id;
  const lastId = lines.at(-1)?.id;
  const renderLine = useCallback(
    ({ item, drag, isActive }: RenderItemParams<LineItem>) => (
      <LineRow
        line={item}
        currency={header.currency}
        highlighted={isActive || item.id === highlight?.id}
        expanded={item.id === expandedId}
        first={item.id === firstId}
        last={item.id === lastId}
        actions={actions}
        onExpand={setExpandedId}
        onMeasure={setMeasuring}
        onDrag={drag}
      />
    ),
    [header.currency, highlight, expandedId, firstId, lastId, actions],
  );

  return (
    <>
      <DraggableFlatList
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        renderItem={renderLine}
        onDragEnd={(params) => void drop(params)}
        // Leaves sideways movement to the rows' swipe.
        activationDistance={12}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          // The row is not laid out yet: go near it, so that it is, and try again.
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          setTimeout(() => reveal(index), SCROLL_RETRY_MS);
        }}
        ListHeaderComponent={top}
        ListEmptyComponent={
          <EmptyState
            icon="format-list-bulleted"
            title={t('editor.noItems')}
            hint={t('editor.noItemsHint')}
          />
        }
        ListFooterComponent={bottom}
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={useScrollContentStyle()}
      />
      {measuring && <MeasureDialog estimate={estimate} line={measuring} onClose={() => setMeasuring(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
