import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radii, shadows, sizes, space } from '@/theme';

import { StoredImage } from './StoredImage';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  path: string;
  caption: string;
  onPress: () => unknown;
  /** Drawn over the top right corner: a mark, a spinner or a button. */
  corner?: ReactNode;
}

export function PhotoTile({ path, caption, onPress, corner }: Props) {
  return (
    <View>
      <Tappable aria-label={caption} onPress={onPress} style={styles.tile}>
        <StoredImage path={path} label="" style={styles.image} />
        <Text variant="caption" colour="slate" centred style={styles.caption}>
          {caption}
        </Text>
      </Tappable>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.photoWidth,
    minHeight: sizes.photoHeight,
    borderRadius: radii.tile,
    backgroundColor: colours.white,
    boxShadow: shadows.tile,
  },
  image: { height: sizes.photoWidth, borderTopLeftRadius: radii.tile, borderTopRightRadius: radii.tile },
  caption: { padding: space.xs },
  corner: { position: 'absolute', top: 0, right: 0 },
});
