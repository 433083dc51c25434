import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_TEXT_SCALE, colours, pageWidth, shadows, sizes, space } from '@/theme';
import { goBack } from '@/utils/navigation';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A screen of the tab bar, which has no way back. */
  tab?: boolean;
  /** Small tiles at the right. */
  actions?: ReactNode;
  /** Stays under the title while the screen scrolls, as a search box or filter does. */
  toolbar?: ReactNode;
}

export function Header({ title, subtitle, tab, actions, toolbar }: HeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[pageWidth, styles.content]}>
        <Row style={styles.bar}>
          {!tab && (
            <Button
              label={t('common.back')}
              icon="arrow-left"
              layout="icon"
              variant="plain"
              onPress={goBack}
            />
          )}
          <View style={[styles.titles, tab && styles.inset]}>
            <Text variant="header" role="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="label" colour="muted" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        {toolbar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, backgroundColor: colours.card, boxShadow: shadows.tile },
  content: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
  bar: { minHeight: sizes.touch },
  titles: { flex: 1 },
  inset: { paddingLeft: space.s },
});
