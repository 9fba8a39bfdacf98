// Playwright runs these functions in the page, so each refers to nothing outside itself.
// Each takes the visible elements and returns a description of every defect.

export function listControlDefects(elements, minTargetSize) {
  const CONTROLS =
    'a, button, input, select, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

  return elements.flatMap(element => {
    const name = element.ariaLabel || element.labels?.[0]?.innerText || element.innerText;
    if (!element.matches(CONTROLS)) {
      const isPressable = element.tabIndex === 0 && getComputedStyle(element).cursor === 'pointer';
      return isPressable ? [`no role: "${name}"`] : [];
    }
    const width = Math.round(element.getBoundingClientRect().width);
    const height = Math.round(element.getBoundingClientRect().height);
    const isInlineLink = getComputedStyle(element).display === 'inline';
    const isTooSmall = !isInlineLink && Math.min(width, height) < minTargetSize;
    return [
      !name && !element.querySelector('img[alt]') && `no name: ${element.outerHTML.slice(0, 120)}`,
      isTooSmall && `target of ${width}x${height}: "${name}"`,
    ].filter(Boolean);
  });
}

export function listOverflows(elements) {
  function isOverflowing(element) {
    const parent = element.parentElement;
    const style = getComputedStyle(element);
    const isScrolled = getComputedStyle(parent).overflowX === 'auto';
    const isInFlow = !['absolute', 'fixed'].includes(style.position);
    const hasBox = [element, parent].every(
      box => !['inline', 'contents'].includes(getComputedStyle(box).display),
    );
    const right =
      element.getBoundingClientRect().right + Math.min(0, parseFloat(style.marginRight));
    return hasBox && isInFlow && !isScrolled && right > parent.getBoundingClientRect().right + 1;
  }

  return elements
    .filter(element => element instanceof HTMLElement && isOverflowing(element))
    .map(element => `overflows its parent: "${element.innerText.slice(0, 60)}"`);
}

/** An amount that wraps or is cut short reads as a different amount. */
export function listBrokenAmounts(elements) {
  function isBroken(element, textNode, match) {
    const range = new Range();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const lineTops = new Set([...range.getClientRects()].map(rectangle => rectangle.top));
    const isClipped =
      range.getBoundingClientRect().right > element.getBoundingClientRect().right + 1;
    return lineTops.size > 1 || isClipped;
  }

  return elements.flatMap(element =>
    [...element.childNodes]
      .filter(node => node instanceof Text)
      .flatMap(textNode =>
        [...textNode.data.matchAll(/₦[\d,]+\.\d\d/g)]
          .filter(match => isBroken(element, textNode, match))
          .map(() => `broken amount: "${textNode.data}"`),
      ),
  );
}
