/**
 * Makes a double click one action, whichever control its second click lands on. `detail` is the system's count of
 * consecutive clicks. Selecting a word and stepping a number act on `mousedown`, so they still work.
 */
export function ignoreDoubleClicks(): void {
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail < 2) return;
      event.preventDefault();
      event.stopPropagation();
    },
    { capture: true },
  );
}
