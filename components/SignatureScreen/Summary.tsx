import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ClientView } from '@/domain/clientView';
import { clientWording, type Labelled } from '@/i18n/clientWording';
import { money, quantityAtPrice } from '@/i18n/format';
import { colours, space } from '@/theme';

interface Props {
  view: ClientView;
}

function Passage({ label, text }: Labelled) {
  return (
    <View style={styles.passage}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

/** What the client is signing. Memoised, so that typing a name does not draw 200 lines again. */
export const Summary = memo(function Summary({ view }: Props) {
  const { facts, sums, total, roundingNote, passages } = clientWording(view);
  return (
    <>
      <Card title={view.title}>
        <Row wrap style={styles.facts}>
          {facts.map((fact) => (
            <Passage key={fact.label} {...fact} />
          ))}
        </Row>
        {view.lines.map(({ name, description, amount, ...line }, index) => (
          <View key={index} style={styles.ruled}>
            <Text variant="name">{name}</Text>
            {description !== '' && (
              <Text variant="detail" colour="slate">
                {description}
              </Text>
            )}
            <Row wrap spread>
              <Text colour="slate">{quantityAtPrice(line, view.currency)}</Text>
              <Figure variant="name" style={styles.figure}>
                {money(amount, view.currency)}
              </Figure>
            </Row>
          </View>
        ))}
        <View style={[styles.ruled, styles.sums]}>
          {sums.map((sum, index) => (
            <AmountRow key={index} label={sum.label} value={sum.text} />
          ))}
          <AmountRow strong label={total.label} value={total.text} />
          {roundingNote !== null && (
            <Text variant="detail" colour="muted">
              {roundingNote}
            </Text>
          )}
        </View>
      </Card>
      {passages.length > 0 && (
        <Card>
          {passages.map((passage) => (
            <Passage key={passage.label} {...passage} />
          ))}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start', columnGap: space.xxl },
  passage: { maxWidth: '100%' },
  ruled: { paddingTop: space.m, borderTopWidth: 1, borderColor: colours.border },
  sums: { gap: space.xs },
  figure: { marginLeft: 'auto' },
});
