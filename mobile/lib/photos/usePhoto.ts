import { useEffect, useState } from 'react';

import { resolvePhoto } from './photoStore';

/** A kept photo's displayable address: null while it loads, and when it is gone. */
export function usePhoto(photoUri: string | null): string | null {
  const [resolved, setResolved] = useState<{ photoUri: string; address: string | null }>();

  useEffect(() => {
    if (photoUri === null) return;
    let isWanted = true;
    void resolvePhoto(photoUri)
      .catch(() => null)
      .then((address) => isWanted && setResolved({ photoUri, address }));
    return () => {
      isWanted = false;
    };
  }, [photoUri]);

  // A recycled row must not show the last entry's photo while its own loads.
  return resolved?.photoUri === photoUri ? resolved.address : null;
}
