import { useFittedText } from '@/hooks/useFittedText';
import { typography } from '@/theme';

import { Text, type StyledTextProps } from './Text';

interface Props extends StyledTextProps {
  children: string;
}

// The most that a card's edges and icon take from the screen's width.
const CARD_EDGES = 80;

/** An amount that stays on one line at large text sizes. Its row must let it drop below its neighbours. */
export function Figure({ variant = 'amount', ...props }: Props) {
  const { mostScale } = useFittedText(props.children, typography[variant], CARD_EDGES);
  return <Text {...props} variant={variant} mostScale={mostScale} />;
}
