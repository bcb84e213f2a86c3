/**
 * Runs in the browser, so it references nothing outside of its own body. Inspects the open sheet,
 * or else the visible screen, and returns one line per problem.
 */
export function findLayoutProblems(minTouchSize: number): string[] {
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [tabindex="0"]';
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.querySelector('#root');

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** An inactive screen is aria-hidden; so are small decorations, which are still inspected. */
  function isOnActiveScreen(element) {
    return (
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
      !listAncestors(element).some(
        (ancestor) => ancestor.ariaHidden === 'true' && ancestor.clientHeight > innerHeight / 2,
      )
    );
  }

  function getTextRectangles(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function listWords() {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const words = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (isOnActiveScreen(node.parentElement) && !node.parentElement.matches('textarea')) {
        const ancestors = listAncestors(node.parentElement);
        const scrollView = ancestors.find((ancestor) =>
          /auto|scroll/.test(getComputedStyle(ancestor).overflowY),
        );
        // Text in different layers may overlap: content scrolls under bars, and toasts float.
        const layer = scrollView ?? node.parentElement.closest('[role=alert]');
        for (const match of node.data.matchAll(/[^ \n/-]+/g)) {
          const rectangles = getTextRectangles(node, match.index, match.index + match[0].length);
          words.push({
            text: match[0],
            node,
            ancestors,
            scrollView,
            layer,
            rectangles,
            box: rectangles[0],
          });
        }
      }
    }
    return words;
  }

  function isClipped({ box, ancestors, scrollView }) {
    const scrollViewIndex = scrollView ? ancestors.indexOf(scrollView) : Infinity;
    return ancestors.some((ancestor, index) => {
      const style = getComputedStyle(ancestor);
      const isContainer =
        style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = ancestor.getBoundingClientRect();
      const exceedsWidth =
        box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      const exceedsHeight =
        box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
      return isContainer && (exceedsWidth || (exceedsHeight && index < scrollViewIndex));
    });
  }

  function doWordsOverlap(first, second) {
    const width =
      Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
    const height =
      Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
    return (
      first.node !== second.node &&
      first.layer === second.layer &&
      width > TOLERANCE &&
      height > TOLERANCE
    );
  }

  function findWordProblems(word, index, words) {
    const overlappedWord = words.slice(index + 1).find((other) => doWordsOverlap(word, other));
    return [
      isClipped(word) && `"${word.text}" is clipped`,
      word.rectangles.some(({ top }) => top > word.box.top + TOLERANCE) &&
        `"${word.text}" breaks across lines`,
      overlappedWord && `"${word.text}" overlaps "${overlappedWord.text}"`,
    ];
  }

  function findControlProblems(control) {
    const { width, height } = control.getBoundingClientRect();
    const label = control.ariaLabel ?? control.textContent;
    const isInput = control.matches('input, textarea');
    const hasOverflow =
      control.scrollWidth > control.clientWidth + TOLERANCE ||
      control.scrollHeight > control.clientHeight + TOLERANCE;
    return [
      Math.min(width, height) < minTouchSize - 0.1 && `"${label}" is ${width} by ${height} points`,
      !/[\p{L}\p{N}\p{Sc}]/u.test(label) && `a ${control.role} has no label`,
      !isInput && !control.role && `"${label}" has no role`,
      control.matches('[role=radio], [role=switch]') &&
        !control.ariaChecked &&
        `"${label}" has no checked state`,
      control.role === 'tab' && !control.ariaSelected && `"${label}" has no selected state`,
      isInput && hasOverflow && `the text of "${label}" is clipped`,
    ];
  }

  return [
    document.documentElement.scrollWidth > innerWidth && 'the page scrolls sideways',
    ...listWords().flatMap(findWordProblems),
    ...[...root.querySelectorAll(CONTROL_SELECTOR)]
      .filter(isOnActiveScreen)
      .flatMap(findControlProblems),
  ].filter(Boolean);
}
