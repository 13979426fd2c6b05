import AxeBuilder from '@axe-core/playwright';

/** Lists what a user reads or hears on the page: visible text, accessibility labels and placeholders. */
export function listScreenTexts(page) {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll('#root *')].filter((element) => element.checkVisibility());
    const attributes = elements.flatMap((element) =>
      ['aria-label', 'placeholder', 'alt'].map((name) => element.getAttribute(name)),
    );
    return [...document.getElementById('root').innerText.split('\n'), ...attributes].filter(Boolean);
  });
}

export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`);
}

/** Lists controls under 48 points and text under 12. */
export function listUndersizedElements(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap((element) => {
      if (!element.checkVisibility()) return [];
      const isControl = ['button', 'radio', 'checkbox', 'tab', 'link'].includes(element.role);
      const isSmallControl = isControl && Math.min(element.offsetWidth, element.offsetHeight) < 48;
      const isSmallText = element.dir === 'auto' && parseFloat(getComputedStyle(element).fontSize) < 12;
      return isSmallControl || isSmallText ? [`Undersized: ${element.ariaLabel ?? element.textContent}`] : [];
    }),
  );
}

/** Enlarges all text by `fontScale`, as the phone's setting does, and lists the text that is then cut off. */
export function listClippedTexts(page, fontScale) {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('#root div[dir="auto"], #root [role="heading"]')].filter(
      (text) => text.checkVisibility(),
    );
    const originalStyles = texts.map((text) => text.style.cssText);
    const metrics = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => [fontSize, lineHeight].map(parseFloat));
    texts.forEach((text, index) => {
      [text.style.fontSize, text.style.lineHeight] = metrics[index].map((size) => `${size * scale}px`);
    });

    function isClipped(text) {
      const bounds = text.getBoundingClientRect();
      for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX } = getComputedStyle(ancestor);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        const { left, right } = ancestor.getBoundingClientRect();
        if (overflowX === 'hidden' && (bounds.left < left - 1 || bounds.right > right + 1)) return true;
      }
      return false;
    }

    const clippedTexts = texts.filter(isClipped).map((text) => `Clipped at ${scale}x: ${text.textContent}`);
    texts.forEach((text, index) => (text.style.cssText = originalStyles[index]));
    return clippedTexts;
  }, fontScale);
}
