/**
 * Runs in the page. Describes each control that the focus reaches after one that is drawn below
 * it, or to its right. Controls in different scroll containers are not compared, and map
 * markers have no reading order.
 */
export function findFocusOrderViolations() {
  const CONTROL_SELECTOR = 'input, textarea, button, a[href], [role][tabindex="0"]';

  function findScrollContainer(element) {
    const parent = element.parentElement;
    const isScrollable = parent && /auto|scroll/.test(getComputedStyle(parent).overflowY);
    return !parent || isScrollable ? parent : findScrollContainer(parent);
  }

  function isDrawnBefore(element, otherElement) {
    const box = element.getBoundingClientRect();
    const otherBox = otherElement.getBoundingClientRect();
    const isAbove = box.bottom <= otherBox.top && box.left < otherBox.right;
    const isToTheLeft = box.right <= otherBox.left && box.top < otherBox.bottom;
    return isAbove || isToTheLeft;
  }

  const getName = (element) => element.ariaLabel ?? element.textContent;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const controls = [...root.querySelectorAll(CONTROL_SELECTOR)].filter(
    (element) =>
      element.tabIndex >= 0 &&
      !element.ariaLabel?.startsWith('Map marker') &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert]'),
  );

  return controls.slice(1).flatMap((control, index) => {
    const previous = controls[index];
    const isViolation =
      findScrollContainer(control) === findScrollContainer(previous) &&
      isDrawnBefore(control, previous);
    return isViolation ? [`"${getName(control)}" follows "${getName(previous)}"`] : [];
  });
}
