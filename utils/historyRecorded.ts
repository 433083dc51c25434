/** Await it between two moves. A phone makes them as one, and has no history but the stack. */
export const historyRecorded = async (): Promise<void> => undefined;
