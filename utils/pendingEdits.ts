/** Saves what a field holds, and says whether that worked. */
type Flush = () => Promise<boolean>;

const fields = new Set<Flush>();

export function registerPendingEdit(flush: Flush) {
  fields.add(flush);
  return () => void fields.delete(flush);
}

/** Saves every half-typed value. False means that one is invalid or was not saved, and the user has been told. */
export async function flushPendingEdits(): Promise<boolean> {
  return (await Promise.all([...fields].map((flush) => flush()))).every(Boolean);
}
