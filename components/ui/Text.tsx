import { Text as NativeText, type TextProps } from 'react-native';

import { colours, typography, type Colour } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...props }: Props) {
  const look = {
    color: colours[colour],
    flexShrink: 1,
    minWidth: 0,
    textAlign: centred ? 'center' : undefined,
  } as const;
  return <NativeText {...props} style={[typography[variant], look, style]} />;
}
