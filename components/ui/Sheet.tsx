import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { colours, pageWidth, radii, space } from '@/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { BottomRoom } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Fills most of the screen and does not scroll, for a child that is a list. */
  tall?: boolean;
  children: ReactNode;
}

const TALL = ['94%'];

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={styles.handle} />;

export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomRoom = insets.bottom + useKeyboardHeight() + space.l;
  const content = (
    <View style={[pageWidth, tall ? styles.fill : { paddingBottom: bottomRoom }]}>
      <Row spread style={styles.heading}>
        <Text variant="header" role="heading">
          {title}
        </Text>
        <Button label={t('common.close')} icon="close" layout="icon" variant="grey" onPress={onClose} />
      </Row>
      <BottomRoom value={bottomRoom}>{children}</BottomRoom>
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <BottomSheet
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enableContentPanningGesture={!tall}
        enablePanDownToClose
        topInset={insets.top}
        onClose={onClose}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.sheet}
      >
        {tall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  sheet: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colours.white,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: space.m,
    borderRadius: radii.round,
    backgroundColor: colours.grey,
  },
  fill: { flex: 1 },
  heading: { flexShrink: 0, paddingHorizontal: space.l, paddingBottom: space.m },
});
