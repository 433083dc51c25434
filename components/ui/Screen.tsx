import { createContext, useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { BAR_TEXT_SCALE, colours, pageWidth, space } from '@/theme';

import { Backdrop } from './Backdrop';
import { Header, type HeaderProps } from './Header';
import { MostTextScale } from './Text';

interface Props extends HeaderProps {
  /** Buttons that float over the bottom edge, from the right. They hide under the keyboard. */
  floating?: ReactNode;
  children: ReactNode;
}

/** What covers the bottom of a list, which must be able to scroll clear of it. */
export const BottomRoom = createContext(0);

export function Screen({ floating, children, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardHeight() > 0;
  const [floatingHeight, setFloatingHeight] = useState(0);
  const edge = (header.tab ? 0 : bottom) + space.l;
  return (
    <View style={styles.screen}>
      <Backdrop />
      <MostTextScale value={BAR_TEXT_SCALE}>
        <Header {...header} />
      </MostTextScale>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <BottomRoom value={edge + (floating ? floatingHeight + space.m : 0)}>{children}</BottomRoom>
      </KeyboardAvoidingView>
      {floating ? (
        <View
          onLayout={({ nativeEvent }) => setFloatingHeight(nativeEvent.layout.height)}
          style={[styles.floating, { bottom: edge }, keyboardShown && styles.hidden]}
        >
          <MostTextScale value={BAR_TEXT_SCALE}>{floating}</MostTextScale>
        </View>
      ) : null}
    </View>
  );
}

/** The `contentContainerStyle` of a screen's list: page width, with room for the floating buttons. */
export function useScrollContentStyle() {
  return [pageWidth, { paddingTop: space.s, paddingBottom: useContext(BottomRoom) }];
}

export function ScrollBody(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScrollContentStyle()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.white },
  body: { flex: 1 },
  floating: {
    ...pageWidth,
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.m,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  // Still mounted, since a dialog that one of its buttons opened may be what has the keyboard.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
