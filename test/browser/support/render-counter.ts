// This function is serialised and runs in the page, so it cannot refer to anything outside itself.

/**
 * Counts component renders in `window.renderCounts` through React's DevTools hook. `withImage`
 * counts components whose subtree has an image, which covers the Compose photo and Timeline rows.
 */
export function installRenderCounter() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderCounts = { total: 0, withImage: 0 };

  function containsImage(fiber): boolean {
    for (let child = fiber.child; child; child = child.sibling) {
      if (child.type === 'img' || containsImage(child)) return true;
    }
    return false;
  }

  function countRenders(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderCounts.total++;
      if (containsImage(fiber)) window.renderCounts.withImage++;
    }
    // React reuses the same child fibers when it skips a subtree.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) countRenders(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => countRenders(root.current),
  };
}
