import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props {
  caption: string;
  value: string;
}

/** A figure at the right of a card, under a small caption. */
export function Figure({ caption, value }: Props) {
  return (
    <View style={styles.figure}>
      <Text variant="caption" colour="muted">
        {caption}
      </Text>
      <Text variant="amount" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', maxWidth: '45%' },
  value: { textAlign: 'right', maxWidth: '100%' },
});
