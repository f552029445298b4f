import { useDeferredValue } from "react";

/** Mounts `children` in a later, interruptible render, so that the content above paints first. */
export function BelowFold({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
