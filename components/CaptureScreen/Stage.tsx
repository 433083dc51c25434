import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';

/** The card that takes the screen's spare height, for the camera or a photo. */
export function Stage({ style, ...props }: ViewProps) {
  return <Card {...props} style={[styles.stage, style]} />;
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, minHeight: 220, padding: 0, overflow: 'hidden' } });
