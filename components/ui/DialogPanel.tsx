import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, radii, shadows, space } from '@/theme';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

export interface DialogPanelProps {
  title: string;
  onClose: () => unknown;
  closeLabel?: string;
  /** Buttons, shown at the bottom right. */
  actions?: ReactNode;
  /** Fills the screen's height and does not scroll, for a child that is a list. */
  tall?: boolean;
  children?: ReactNode;
}

export function DialogPanel({ title, onClose, closeLabel, actions, tall, children }: DialogPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const heading = (
    <Text variant="header" role="heading" numberOfLines={tall ? 2 : undefined} style={styles.heading}>
      {title}
    </Text>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={[styles.panel, tall && styles.fill]}>
          {tall ? (
            <View style={[styles.body, styles.fill]}>
              {heading}
              {children}
            </View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {heading}
              {children}
            </ScrollView>
          )}
          <Row wrap spread style={styles.footer}>
            <Button label={closeLabel ?? t('common.cancel')} variant="grey" onPress={onClose} />
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          </Row>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.l },
  panel: {
    width: '93%',
    maxWidth: 520,
    maxHeight: '100%',
    borderRadius: radii.dialog,
    backgroundColor: colours.dialog,
    boxShadow: shadows.floating,
  },
  fill: { flex: 1 },
  heading: { flexShrink: 0 },
  body: { gap: space.l, padding: space.l },
  footer: { flexShrink: 0, padding: space.l, paddingTop: space.xs },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
});
