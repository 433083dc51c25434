import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { ConfidenceBadge } from '@/components/ui/ConfidenceBadge';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { MeasureTag } from '@/components/ui/MeasureTag';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { DraftLine } from '@/domain/draft';
import { setQuantities, tickLine } from '@/domain/draftEdits';
import type { Repeat } from '@/domain/draftLines';
import { lineTotal } from '@/domain/totals';
import { useTextWidth } from '@/hooks/useTextWidth';
import { money } from '@/i18n/format';
import { colours, sizes, space } from '@/theme';

import { INDENT, useNamesStyle } from './layout';
import { useReview } from './reviewContext';

interface Props {
  line: DraftLine;
  confidence: number | null;
  repeat: Repeat | undefined;
}

export const DraftLineRow = memo(function DraftLineRow({ line, confidence, repeat }: Props) {
  const { t } = useTranslation();
  const { currency, edit, editPrice, measure } = useReview();
  const names = useNamesStyle();
  const priceWidth = useTextWidth(64);
  const price = t('common.pricePerUnit', { price: money(line.unitPrice, currency), unit: line.unit });

  if (repeat) {
    return (
      <Row style={[styles.line, styles.repeat]}>
        <Icon name="check" colour="muted" />
        <View style={styles.fill}>
          <Text colour="slate">{line.name}</Text>
          <Text variant="detail" colour="muted">
            {t(`review.repeats.${repeat}`)}
          </Text>
        </View>
      </Row>
    );
  }
  return (
    <View role="group" aria-label={line.name} style={styles.line}>
      <Row wrap style={styles.top}>
        <Checkbox
          label={line.name}
          checked={line.ticked}
          onChange={(ticked) => edit(tickLine(line, ticked))}
          style={names}
        >
          <View style={styles.fill}>
            <Text variant="name">{line.name}</Text>
            <Row wrap style={styles.facts}>
              <Text variant="detail" colour="muted">
                {t(`common.kinds.${line.kind}`)}
              </Text>
              {confidence !== null && <ConfidenceBadge confidence={confidence} />}
            </Row>
          </View>
        </Checkbox>
        {line.needsMeasure ? (
          <MeasureTag name={line.name} onPress={() => measure(line)} />
        ) : (
          <Figure variant="name" colour={line.ticked ? 'ink' : 'muted'} style={styles.total}>
            {money(lineTotal(line), currency)}
          </Figure>
        )}
      </Row>
      <Row wrap style={styles.controls}>
        <Tappable
          aria-label={t('review.priceOf', { name: line.name, price })}
          onPress={() => editPrice(line)}
          style={[styles.price, { flexBasis: priceWidth }]}
        >
          <Text variant="label" colour="slate">
            {price}
          </Text>
          <Icon name="pencil-outline" colour="coral" size={sizes.smallIcon} />
        </Tappable>
        <Stepper
          name={line.name}
          value={line.quantity}
          unit={line.unit}
          onChange={(quantity) => edit(setQuantities({ [line.id]: quantity }))}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colours.border },
  repeat: { minHeight: sizes.field, gap: space.l },
  top: { rowGap: 0, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  facts: { rowGap: 0 },
  total: { textAlign: 'right' },
  controls: { paddingLeft: INDENT, gap: 0, justifyContent: 'flex-end' },
  price: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexGrow: 1 },
});
