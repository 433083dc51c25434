import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFittedText } from '@/hooks/useFittedText';
import { colours, pageWidth, shadows, sizes, space, typography } from '@/theme';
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

// What the bar's edges and buttons take from the screen's width.
const BESIDE_BACK = 76;
const BESIDE_ACTIONS = 190;

export function Header({ title, subtitle, tab, actions, toolbar }: HeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const takenBeside = actions ? BESIDE_ACTIONS : BESIDE_BACK;
  const fittedTitle = useFittedText(title, typography.header, takenBeside);
  const fittedSubtitle = useFittedText(subtitle ?? '', typography.label, takenBeside);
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
            <Text variant="header" role="heading" numberOfLines={2} mostScale={fittedTitle.mostScale}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="label" colour="muted" numberOfLines={1} mostScale={fittedSubtitle.mostScale}>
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
