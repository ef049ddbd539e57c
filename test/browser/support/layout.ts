// These functions are serialised and run in the page, so they cannot refer to anything outside.

/** Emulates the phone's font scale setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number) {
  const scaledElements = new WeakSet();

  // react-native-web does not pass the scaling props to the DOM, so they are read from the fiber.
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('body [dir=auto]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Describes each layout defect in the open sheet or, if there is none, in the current screen. */
export function findLayoutDefects(): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_VIEW_HEIGHT = 120;
  const TOLERANCE = 1;

  const root = document.querySelector('[role=dialog]') ?? document.querySelector('#root');
  const findVisible = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter((element) =>
      element.checkVisibility(),
    );
  const getName = (element: HTMLElement) =>
    `"${(element.ariaLabel ?? element.innerText).slice(0, 40)}"`;

  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  const defects: string[] = [];
  for (const element of findVisible('[dir=auto]')) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    if ((left < -TOLERANCE || right > innerWidth + TOLERANCE) && !isInHorizontalScrollView(element))
      defects.push(`${getName(element)} extends beyond the screen`);
    if (
      right > parent.right + TOLERANCE ||
      top < parent.top - TOLERANCE ||
      bottom > parent.bottom + TOLERANCE
    )
      defects.push(`${getName(element)} overflows its parent`);
  }
  for (const element of findVisible(
    'button, input, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
  )) {
    const { offsetWidth, offsetHeight } = element;
    if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE)
      defects.push(`${getName(element)} is only ${offsetWidth} × ${offsetHeight}`);
  }
  for (const element of findVisible('div')) {
    const scrollsVertically =
      getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight;
    if (scrollsVertically && element.clientHeight < MIN_SCROLL_VIEW_HEIGHT)
      defects.push(`the scroll view ${getName(element)} is only ${element.clientHeight} high`);
  }
  return defects;
}
