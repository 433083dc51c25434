const USUAL_FONT_SIZE = 16;

// react-native-web ignores the browser's font size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = () => scale;

export const scaledFont = <Font extends { fontSize: number }>(font: Font, mostScale = Infinity): Font => ({
  ...font,
  fontSize: font.fontSize * Math.min(scale, mostScale),
});
