import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import picture from '@/assets/images/backdrop.png';

export function Backdrop() {
  return (
    <Image source={picture} contentFit="fill" alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />
  );
}
