import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts outside the viewport in a later render, so that the rest shows sooner. */
export function DeferredMount({
  isInViewport = false,
  children,
}: {
  isInViewport?: boolean;
  children: ReactNode;
}) {
  return useDeferredValue(true, isInViewport) ? children : null;
}
