import { StyleSheet, View } from 'react-native';

import { colours, radii, shadows, sizes, space, type Colour } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** `main` is the screen's one main action, `add` adds or completes, and `tile` is anything else. */
type Variant = 'main' | 'add' | 'danger' | 'tile' | 'dangerTile' | 'grey' | 'off' | 'plain';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: Variant;
  /** `icon` shows the icon alone, and keeps the label for screen readers. */
  layout?: 'row' | 'stacked' | 'icon';
}

const INK: Record<Variant, Colour> = {
  main: 'white',
  add: 'white',
  danger: 'white',
  tile: 'ink',
  dangerTile: 'red',
  grey: 'ink',
  off: 'muted',
  plain: 'slate',
};

export function Button({ label, icon, variant = 'tile', layout = 'row', style, ...props }: Props) {
  const ink = INK[variant];
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, styles[variant], styles[layout], style]}>
      {(busy) => (
        <>
          {icon && (
            <View style={styles.glyph}>
              {busy ? <Spinner colour={ink} /> : <Icon name={icon} colour={ink} />}
            </View>
          )}
          {layout !== 'icon' && (
            <Text variant={layout === 'row' ? 'title' : 'figure'} colour={ink} centred>
              {label}
            </Text>
          )}
        </>
      )}
    </Tappable>
  );
}

const tile = { backgroundColor: colours.white, boxShadow: shadows.tile };

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile, maxWidth: '100%' },
  glyph: { minWidth: sizes.icon, minHeight: sizes.icon, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  stacked: { padding: space.xs },
  icon: {},
  main: { backgroundColor: colours.coral, borderRadius: radii.dialog },
  add: { backgroundColor: colours.green },
  danger: { backgroundColor: colours.red },
  tile,
  dangerTile: tile,
  grey: { backgroundColor: colours.grey },
  off: { backgroundColor: colours.field },
  plain: {},
});
