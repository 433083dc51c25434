import { useEffect, useState } from 'react';

import { open } from '@/storage/disk';

/** A URI for a stored file: undefined while it opens, and null if it cannot be opened. */
export function useFileUri(path: string): string | null | undefined {
  const [opened, setOpened] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    const opening = open(path).catch(() => null);
    void opening.then((file) => setOpened({ path, uri: file?.uri ?? null }));
    return () => void opening.then((file) => file?.release());
  }, [path]);
  return opened?.path === path ? opened.uri : undefined;
}
