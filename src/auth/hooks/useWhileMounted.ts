import { useEffect, useRef } from 'react';

/**
 * Returns a function that runs its callback only while the screen is mounted, so that a response
 * arriving after the user has left does not navigate away from another screen.
 */
export function useWhileMounted(): (callback: () => void) => void {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return (callback) => {
    if (isMounted.current) callback();
  };
}
