import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface Props {
  caption: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure at the right of a card, under a small caption. */
export function Figure({ caption, value, style }: Props) {
  return (
    <View style={[styles.figure, style]}>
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
