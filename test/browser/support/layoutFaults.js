/** Runs in the page: lists small targets, text off the screen, and broken amounts. */
export const layoutFaults = () => {
  const front = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);
  const shown = selector =>
    [...front.querySelectorAll(selector)].filter(
      element =>
        element.offsetParent &&
        !element.parentElement.closest('[aria-hidden=true]'),
    );
  const inSideScroller = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' ||
      inSideScroller(element.parentElement));
  const isCut = element =>
    element.scrollWidth > element.clientWidth + 1 ||
    element.scrollHeight > element.clientHeight + 4;
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel ?? element.textContent}`);

  for (const control of shown(
    'button, input, textarea, [role=radio], [role=switch], [role=tab]',
  )) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) {
      report('small target', control);
    }
  }
  for (const text of shown('div[dir], h1, h2')) {
    const {left, right, height} = text.getBoundingClientRect();
    const limit = Math.min(
      innerWidth,
      text.parentElement.getBoundingClientRect().right,
    );
    const hasAmount = /\d[.,]\d\d/.test(text.textContent);
    const isOnlyAmount =
      hasAmount &&
      !/\p{L}/u.test(text.textContent) &&
      !text.textContent.includes('·');
    if ((left < 0 || right > limit + 1) && !inSideScroller(text)) {
      report('sticks out', text);
    }
    if (hasAmount && isCut(text)) {
      report('amount cut short', text);
    }
    if (
      isOnlyAmount &&
      height > 1.5 * parseFloat(getComputedStyle(text).lineHeight)
    ) {
      report('amount on two lines', text);
    }
  }
  return faults;
};
