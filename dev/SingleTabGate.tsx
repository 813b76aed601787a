import { type ReactNode, useEffect, useState } from 'react';

const NOTICE_DELAY_MS = 1000;

/** expo-sqlite's web build locks its file, so a second tab waits until the first one closes. */
export function SingleTabGate({ children }: { children: ReactNode }) {
  const [hasLock, setHasLock] = useState(false);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsNoticeVisible(true), NOTICE_DELAY_MS);
    void navigator.locks.request('preview-database', () => {
      clearTimeout(timer);
      setHasLock(true);
      // The lock is held until this promise settles, that is, until the tab closes.
      return new Promise(() => {});
    });
  }, []);

  if (hasLock) return children;
  if (!isNoticeVisible) return null;
  return (
    <p style={{ margin: 'auto', padding: 32, font: '16px/1.4 sans-serif', textAlign: 'center' }}>
      The preview is open in another tab. Close that tab to continue here.
    </p>
  );
}
