/** The router gives the browser one entry for moves made together, so Back would skip the first. */
export const historyRecorded = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
