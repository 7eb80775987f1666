import { Mutex } from 'async-mutex';
import { createContext, use, useLayoutEffect, useState } from 'react';

/** iOS dismisses a modal after React has unmounted it, and until then refuses to present the next. */
const DISMISSAL_MS = 100;

/** iOS presents one modal from a view at a time. A modal provides a new lock to those nested in it. */
export const ModalLockContext = createContext(new Mutex());

interface ModalLock {
  isHeld: boolean;
  /** Call it when the modal has finished closing. */
  releaseLock: () => void;
}

/** Waits until every sibling modal has finished closing. */
export function useModalLock(isVisible: boolean): ModalLock {
  const mutex = use(ModalLockContext);
  const [isRequested, setIsRequested] = useState(isVisible);
  const [isHeld, setIsHeld] = useState(false);
  if (isVisible && !isRequested) setIsRequested(true);

  // A frozen screen cannot finish closing its modal. React cleans up only its layout effects.
  useLayoutEffect(() => {
    if (!isRequested) return;
    let isCancelled = false;
    const acquisition = mutex.acquire();
    void acquisition.then(() => setIsHeld(!isCancelled));
    return () => {
      isCancelled = true;
      setIsHeld(false);
      void acquisition.then((release) => setTimeout(release, DISMISSAL_MS));
    };
  }, [isRequested, mutex]);

  // A modal that is hidden again while it waits never opens, so it has no closing to finish.
  if (!isVisible && !isHeld && isRequested) setIsRequested(false);

  return { isHeld, releaseLock: () => setIsRequested(false) };
}
