// In a browser those copies are blobs in memory.
export const listCopies = async (): Promise<string[]> => [];

export const removeCopies = async (_uris: readonly string[]): Promise<void> => undefined;
