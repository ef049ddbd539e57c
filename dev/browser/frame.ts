/** React Native measures its window by the visual viewport, and the app's window is the frame. */
export function fitWindowToFrame() {
  const viewport = window.visualViewport!;
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale },
    height: { get: () => document.body.clientHeight / viewport.scale },
  });
  viewport.dispatchEvent(new Event('resize'));
}
