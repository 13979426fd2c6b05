import { flattenObject } from 'es-toolkit';

import { en } from '@/locales/en';

/**
 * Returns a handle that operates the top screen or sheet from inside the page, which is many times faster than
 * locators. Controls that differ only in the record that they show share a key.
 */
export function installScreenDriver(outboxProbe) {
  return outboxProbe.evaluateHandle(
    ({ waitUntilIdle }, appTexts) => {
      const appTextSet = new Set(appTexts);
      const getSheet = () => [...document.querySelectorAll('[role="dialog"]')].at(-1);
      const listElements = (selector) =>
        [...(getSheet() ?? document).querySelectorAll(selector)].filter(
          (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
        );

      function getControlKey(control) {
        if (control.role === 'radio') return control.closest('[role="radiogroup"]')?.ariaLabel ?? 'radio';
        const [label] = (control.ariaLabel ?? control.innerText).split(/[:\n]/);
        if (appTextSet.has(label)) return label;
        return `${control.role} ${control.ariaLabel?.split(' ')[0] ?? control.classList.length}`;
      }

      function listControls() {
        const roleSelector = ':is([role="button"], [role="radio"], [role="checkbox"], [role="switch"])';
        return listElements(`${roleSelector}:not([aria-disabled="true"], [aria-live], [role="status"] *)`);
      }

      async function clickElement(element) {
        element?.click();
        await waitUntilIdle();
      }

      async function fillForm() {
        for (const input of listElements(
          'input[dir]:not([role], [aria-label="Handheld scanner"]), textarea, [type="date"]',
        )) {
          if (input.value) continue;
          const { set: setValue } = Object.getOwnPropertyDescriptor(Object.getPrototypeOf(input), 'value');
          setValue.call(input, input.type === 'date' ? '2090-01-01' : '7');
          input.dispatchEvent(new Event('input', { bubbles: true }));
        }
        for (const group of listElements('[role="radiogroup"]:not(:has([aria-checked="true"]))'))
          await clickElement(group.querySelector('[role="radio"]'));
        for (const field of listElements('button[aria-label*=": Choose"]')) {
          await clickElement(field);
          await clickElement(await waitForValue(() => listElements('[role="radio"]').at(-1)));
        }
      }

      async function waitForValue(getValue) {
        const deadline = performance.now() + 5000;
        while (performance.now() < deadline) {
          const value = getValue();
          if (value) return value;
          await new Promise(requestAnimationFrame);
        }
        return null;
      }

      const findControl = (key) => listControls().find((control) => getControlKey(control) === key);

      return {
        fillForm,
        listControlKeys: () => [...new Set(listControls().map(getControlKey))],
        getLocation: () => ({
          routeName: globalThis.toolmusterDev.navigation.getCurrentRoute().name,
          sheetTitle: getSheet()?.ariaLabel,
        }),
        clickControl: async (key) => clickElement(await waitForValue(() => findControl(key))),
        async openRoute(name, params) {
          const { navigation, openRoute } = globalThis.toolmusterDev;
          // Keeping the tabs mounted is faster, but only a reset closes their sheets.
          const isAboveTabs = () => navigation.getRootState().index > 0;
          if (isAboveTabs()) navigation.dispatch({ type: 'POP_TO_TOP' });
          else openRoute('Tabs');
          await waitUntilIdle();
          if (isAboveTabs()) await clickElement(await waitForValue(() => findControl('Discard')));
          if (isAboveTabs()) throw new Error(`Could not leave ${navigation.getCurrentRoute().name}`);
          navigation.navigate(name, params);
          await waitUntilIdle();
        },
        /** Resolves to the center of a control once it is at rest and uncovered, or to null. */
        locateControl(key) {
          let previousY;
          return waitForValue(() => {
            const control = findControl(key);
            if (!control) return null;
            // Scrolling to a sheet that is still below the screen would shift the whole page.
            if (control.getBoundingClientRect().y === previousY) control.scrollIntoViewIfNeeded();
            const { x, y, width, height } = control.getBoundingClientRect();
            const point = { x: x + width / 2, y: y + height / 2 };
            const isAtRest = y === previousY;
            previousY = y;
            return isAtRest && control.contains(document.elementFromPoint(point.x, point.y)) && point;
          });
        },
      };
    },
    Object.values(flattenObject(en)),
  );
}
