/** A browser takes a moving touch for scrolling, even after a long press has started a drag. A phone does not. */
export function keepTouchDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (document.querySelector('[data-testid="dragged-card"]')) event.preventDefault();
    },
    { passive: false },
  );
}
