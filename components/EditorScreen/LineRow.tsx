import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfidenceBadge } from '@/components/ui/ConfidenceBadge';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { MeasureTag } from '@/components/ui/MeasureTag';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Currency } from '@/domain/currencies';
import { lineTotal } from '@/domain/totals';
import { useTextWidth } from '@/hooks/useTextWidth';
import { money } from '@/i18n/format';
import { colours, sizes, space } from '@/theme';

import { LineOptions, type LineOptionsProps } from './LineOptions';

interface Props extends LineOptionsProps {
  currency: Currency;
  highlighted: boolean;
  /** Whether its options are showing. */
  expanded: boolean;
  onExpand: (id: string | null) => void;
  onDrag: () => void;
}

export const LineRow = memo(function LineRow(props: Props) {
  const { line, currency, highlighted, expanded, actions } = props;
  const { t } = useTranslation();
  // Two marks stack beside the stepper, which is shorter than dropping it below them.
  const marksWidth = useTextWidth(line.needsMeasure || line.confidence !== null ? 110 : 0);
  const { id, name, unit } = line;
  const total = money(lineTotal(line), currency);
  const detail = t('editor.lineDetail', {
    kind: t(`common.kinds.${line.kind}`),
    price: money(line.unitPrice, currency),
    unit,
  });
  return (
    <SwipeToDelete onDelete={() => actions.remove(line)}>
      <Card role="group" aria-label={name} style={[styles.card, highlighted && styles.highlighted]}>
        <Row style={styles.tight}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={props.onDrag}
            style={[styles.handle, noScrolling]}
          >
            <Icon name="drag-vertical" colour="muted" />
          </Pressable>
          <Tappable
            aria-label={t('editor.editNamed', { name })}
            accessibilityHint={`${detail}, ${total}`}
            onPress={() => actions.open({ itemId: id })}
            style={styles.summary}
          >
            <FigureRow caption={t('common.total')} value={total}>
              <Text variant="name">{name}</Text>
              {line.description !== '' && (
                <Text variant="detail" colour="slate" numberOfLines={2}>
                  {line.description}
                </Text>
              )}
              <Text variant="detail" colour="muted">
                {detail}
              </Text>
            </FigureRow>
          </Tappable>
        </Row>
        <Row style={styles.tight}>
          <Button
            label={t('editor.optionsNamed', { name })}
            aria-expanded={expanded}
            icon={expanded ? 'chevron-up' : 'dots-horizontal'}
            layout="icon"
            variant="plain"
            onPress={() => props.onExpand(expanded ? null : id)}
          />
          <Row wrap style={styles.controls}>
            <Row wrap style={[styles.marks, { flexBasis: marksWidth }]}>
              {line.confidence !== null && <ConfidenceBadge confidence={line.confidence} />}
              {line.needsMeasure && <MeasureTag name={name} onPress={() => props.onMeasure(line)} />}
            </Row>
            <Stepper
              name={name}
              value={line.quantity}
              unit={unit}
              onChange={(quantity) => actions.setQuantity(id, quantity)}
            />
          </Row>
        </Row>
        {expanded && <LineOptions {...props} />}
      </Card>
    </SwipeToDelete>
  );
});

// Keeps a browser from scrolling the page when the handle is dragged. Phones ignore it.
const noScrolling = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs, paddingLeft: 0 },
  highlighted: { backgroundColor: colours.highlight },
  tight: { gap: 0 },
  handle: {
    width: sizes.touch,
    minHeight: sizes.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, justifyContent: 'center', paddingRight: space.xs },
  controls: { flex: 1, gap: 0, justifyContent: 'flex-end' },
  marks: { flexGrow: 1, rowGap: 0 },
});
