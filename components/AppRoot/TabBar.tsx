import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { BAR_TEXT_SCALE, colours, pageWidth, shadows, space } from '@/theme';

const TABS = [
  { route: 'index', name: 'projects', icon: 'clipboard-text-outline' },
  { route: 'templates', name: 'templates', icon: 'file-document-multiple-outline' },
  { route: 'catalogue', name: 'catalogue', icon: 'tag-multiple-outline' },
  { route: 'settings', name: 'settings', icon: 'cog-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useKeyboardHeight() > 0) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[pageWidth, styles.tabs]}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const colour = selected ? 'coral' : 'muted';
          const label = t(`common.tabs.${name}`);
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={icon} colour={colour} />
              <Text variant="caption" colour={colour} numberOfLines={1} mostScale={BAR_TEXT_SCALE}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.white, boxShadow: shadows.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
});
