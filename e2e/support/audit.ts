/**
 * Runs in the page. Lists the visible controls that are too small or lack a role or a name, and the
 * controls and text that overflow sideways. No control uses `hitSlop`, so its box is its whole target.
 */
export function findViolations(): string[] {
  const MIN_TARGET_SIZE = 44;
  const ROUNDING_TOLERANCE = 1;
  const CONTROL_SELECTOR = 'button, a, input, textarea, [tabindex="0"]';

  function getName(element: HTMLElement): string {
    // Icons are private-use characters of their font.
    return (element.ariaLabel ?? element.innerText).replace(/[\p{Co}\s]+/gu, ' ').trim();
  }

  function isOverflowing(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let child = element; child.parentElement; child = child.parentElement) {
      const { position, transform } = getComputedStyle(child);
      const { overflowX, borderLeftWidth } = getComputedStyle(child.parentElement);
      if (position === 'absolute' || transform !== 'none' || overflowX === 'auto') return false;
      if (overflowX === 'visible' && borderLeftWidth === '0px') continue;
      const bounds = child.parentElement.getBoundingClientRect();
      return left < bounds.left - ROUNDING_TOLERANCE || right > bounds.right + ROUNDING_TOLERANCE;
    }
    return false;
  }

  function listFaults(element: HTMLElement): (string | false)[] {
    // The target of a switch is its row.
    const target = element.role === 'switch' ? element.closest<HTMLElement>('[tabindex="-1"]') : null;
    const { offsetWidth, offsetHeight } = target ?? element;
    const isControl = element.matches(CONTROL_SELECTOR);
    return [
      isOverflowing(element) && 'overflows sideways',
      isControl &&
        Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE &&
        `is ${offsetWidth}x${offsetHeight}`,
      isControl && element.matches('div:not([role])') && 'has no role',
      isControl && getName(element) === '' && 'has no name',
    ];
  }

  const violations = Array.from(document.querySelectorAll<HTMLElement>(`${CONTROL_SELECTOR}, [dir="auto"]`))
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) =>
      listFaults(element)
        .filter(Boolean)
        .map((fault) => `${element.role ?? element.localName} "${getName(element).slice(0, 60)}" ${fault}`),
    );
  return [...new Set(violations)];
}
