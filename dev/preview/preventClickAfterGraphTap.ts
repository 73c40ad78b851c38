/** A browser follows a touch with a click, which would land on the screen that the tap opened. */
export function preventClickAfterGraphTap(): void {
  document.addEventListener('touchend', (event) => {
    const isOnGraph =
      event.target instanceof Element && event.target.closest('[role="figure"]') !== null;
    if (isOnGraph && event.cancelable) event.preventDefault();
  });
}
