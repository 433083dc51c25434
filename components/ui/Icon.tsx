import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { colours, sizes, type Colour } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, colour = 'slate', size = sizes.icon }: Props) {
  return <MaterialCommunityIcons name={name} color={colours[colour]} size={size} aria-hidden />;
});
