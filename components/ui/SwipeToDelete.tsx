import {
  createContext,
  memo,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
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

const Content = createContext<ReactNode>(null);

function ContentSlot() {
  return useContext(Content);
}

// It is slow to render, so new content goes round it by way of the context.
const Slider = memo(function Slider({ onOpen }: { onOpen: () => Promise<unknown> }) {
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={BIN_WIDTH}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={() => void onOpen().then(() => row.current?.close())}
      onSwipeableClose={() => setSwiping(false)}
      renderRightActions={() => (
        <View style={styles.bin}>{swiping && <Icon name="delete-outline" colour="white" />}</View>
      )}
    >
      <Swiping value={swiping}>
        <ContentSlot />
      </Swiping>
    </Swipeable>
  );
});

/** Swiping left deletes. The row must offer a button that does the same. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const latest = useRef(onDelete);
  useLayoutEffect(() => {
    latest.current = onDelete;
  });
  const onOpen = useCallback(() => latest.current().catch(showError), []);
  return (
    <Content value={children}>
      <Slider onOpen={onOpen} />
    </Content>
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
