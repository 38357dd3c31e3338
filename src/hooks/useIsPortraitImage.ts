import { useEffect, useState } from 'react';
import { Image } from 'react-native';

/** Keeps the previous answer until the size of a new `uri` is known, so layouts do not jump. */
export function useIsPortraitImage(uri: string | null): boolean {
  const [isPortrait, setIsPortrait] = useState(false);
  useEffect(() => {
    if (uri === null) return;
    Image.getSize(
      uri,
      (width, height) => setIsPortrait(height > width),
      () => setIsPortrait(false),
    );
  }, [uri]);
  return isPortrait;
}
