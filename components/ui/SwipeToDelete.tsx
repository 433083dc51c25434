import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colours, radii, space } from '@/theme';
import { showError } from '@/utils/toast';

import { Icon } from './Icon';
import { Swiping } from './Tappable';

interface Props {
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

const BIN_WIDTH = 88;

/** Swiping left deletes. The row must offer a button that does the same. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);

  async function deleteAndClose() {
    await onDelete().catch(showError);
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      rightThreshold={BIN_WIDTH}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={() => void deleteAndClose()}
      onSwipeableClose={() => setSwiping(false)}
      renderRightActions={() => (
        <View style={styles.bin}>{swiping && <Icon name="delete-outline" colour="white" />}</View>
      )}
    >
      <Swiping value={swiping}>{children}</Swiping>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  bin: {
    width: BIN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.xs,
    marginRight: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.red,
  },
});
