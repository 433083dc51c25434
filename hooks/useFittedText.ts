import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/theme/textScale';

// Of Roboto's digits, as a share of the font size. Its letters average a little less.
const CHARACTER_WIDTH = 0.58;

/** How far one line of text can follow the text size setting and still fit the screen, and how wide it then is. */
export function useFittedText(text: string, { fontSize }: { fontSize: number }, takenBeside: number) {
  const usualWidth = text.length * CHARACTER_WIDTH * fontSize;
  const room = useWindowDimensions().width - takenBeside;
  const mostScale = Math.max(1, Math.min(useTextScale(), room / usualWidth));
  return { mostScale, width: usualWidth * mostScale };
}
