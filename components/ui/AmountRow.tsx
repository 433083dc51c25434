import { StyleSheet } from 'react-native';

import { Figure } from './Figure';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
}

/** A label and its figure, read out as one. */
export function AmountRow({ label, value, strong }: Props) {
  return (
    <Row spread wrap accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant={strong ? 'header' : 'body'} colour={strong ? 'ink' : 'slate'}>
        {label}
      </Text>
      <Figure variant={strong ? 'header' : 'name'} style={styles.value}>
        {value}
      </Figure>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, textAlign: 'right' } });
