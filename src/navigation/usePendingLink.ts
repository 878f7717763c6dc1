import { useCallback, useEffect, useState } from 'react';
import { useDeviceAdapters } from '../context/DeviceAdaptersContext';
import { parseAppLink, type AppLink } from './parseAppLink';

export interface PendingLink {
  link: AppLink | null;
  clearLink(): void;
}

/** Holds the latest opened link until a navigator consumes it, which can be after a sign-in or a sign-out. */
export function usePendingLink(): PendingLink {
  const { linkHandler, errorLog } = useDeviceAdapters();
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      setLink(current => parseAppLink(url ?? '') ?? current);
    }
    linkHandler
      .getInitialUrl()
      .then(receiveUrl, error =>
        errorLog.logError('reading the initial URL failed', error),
      );
    return linkHandler.subscribe(receiveUrl);
  }, [linkHandler, errorLog]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
