import { useEffect, useState } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/ServicesContext';

/** Test-loads the custom sound at `uri` each time the calling screen becomes visible. */
export function useIsUnplayable(uri: string): boolean {
  const { soundPlayer } = useServices().platform;
  const isVisible = useIsScreenVisible();
  const [unplayableUri, setUnplayableUri] = useState<string>();
  useEffect(() => {
    if (isVisible) {
      soundPlayer
        .canPlay({ kind: 'custom', uri })
        .then(canPlay => setUnplayableUri(canPlay ? undefined : uri));
    }
  }, [isVisible, soundPlayer, uri]);
  return uri === unplayableUri;
}
