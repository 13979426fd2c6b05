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

/**
 * Lists the words that are broken across lines, then enlarges all text by `fontScale`, as the phone's setting does,
 * and lists broken words and clipped text. The web build has no `fontScale`, so widths that follow it are scaled here too.
 */
export function listTextLayoutViolations(page, fontScale) {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('#root div[dir="auto"], #root [role="heading"]')].filter(
      (text) => text.checkVisibility(),
    );

    function listBrokenWords(text) {
      const range = new Range();
      return [...text.childNodes].flatMap((node) =>
        [...(node.nodeValue ?? '').matchAll(/\p{L}{2,}/gu)].flatMap(({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
          return lineTops.size > 1 ? [word] : [];
        }),
      );
    }

    const violations = texts.flatMap(listBrokenWords).map((word) => `Broken word: ${word}`);
    const columns = [...document.querySelectorAll('#root [style*="flex-basis"]')];
    const originalStyles = new Map([...texts, ...columns].map((element) => [element, element.style.cssText]));
    for (const { style } of columns) style.flexBasis = `${parseFloat(style.flexBasis) * scale}px`;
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

    // The titles of screens and sheets have a `maxFontSizeMultiplier`, which the web build ignores.
    const fullyScaledTexts = texts.filter((text) => text.tagName !== 'H1');
    violations.push(
      ...fullyScaledTexts.flatMap(listBrokenWords).map((word) => `Broken word at ${scale}x: ${word}`),
      ...texts.filter(isClipped).map((text) => `Clipped at ${scale}x: ${text.textContent}`),
    );
    for (const [element, cssText] of originalStyles) element.style.cssText = cssText;
    return violations;
  }, fontScale);
}
