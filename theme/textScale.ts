import { useWindowDimensions } from 'react-native';

/** The user's text size setting, where 1 is the usual size. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone applies the setting itself, up to a text's `maxFontSizeMultiplier`. */
export const scaledFont = <Font extends { fontSize: number }>(font: Font, _mostScale?: number): Font => font;
