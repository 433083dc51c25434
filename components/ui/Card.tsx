import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radii, shadows, sizes, space } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
}

/** All text sits on a card, never on the backdrop. */
export function Card({ title, style, children, ...props }: Props) {
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function TappableCard({ style, ...props }: TappableProps) {
  return <Tappable {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.field,
    justifyContent: 'center',
    gap: space.m,
    marginHorizontal: space.m,
    marginVertical: space.xs,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: shadows.card,
  },
});
