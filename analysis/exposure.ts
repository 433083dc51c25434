// Chosen on the photos that the model was fitted on.
const HIGHLIGHT_SHARE = 0.01;
const HIGHLIGHT_LEVEL = 240;
// Beyond this there is mostly sensor noise to bring up.
const MOST_GAIN = 4;

/** The level that the brightest values reach, leaving out a few glints. */
function highlightOf(pixels: Uint8Array): number {
  const counts = new Uint32Array(256);
  pixels.forEach((value) => (counts[value] = (counts[value] ?? 0) + 1));
  let level = 255;
  for (let above = 0; level > 0; level--) {
    above += counts[level] ?? 0;
    if (above > pixels.length * HIGHLIGHT_SHARE) break;
  }
  return level;
}

/** Brings a dim photo up to the exposure of a well-lit one, which it leaves as it is. */
export function brighten(pixels: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  const gain = Math.min(MOST_GAIN, HIGHLIGHT_LEVEL / highlightOf(pixels));
  return gain > 1 ? pixels.map((value) => Math.min(255, Math.round(value * gain))) : pixels;
}
