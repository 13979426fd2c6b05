import { colors, radii, sizes } from '@/components/theme/tokens';
import en from '@/console/src/locales/en/linkPage';
import es from '@/console/src/locales/es/linkPage';
import { LOGO_URL } from '@/console/src/theme/logoUrl';

import type { AppLink } from './linkPaths';

import '@fontsource/montserrat/800.css';

const STYLES = `
  body { margin: 0; background: ${colors.brand}; color: ${colors.text}; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; padding: 10vh 16px 32px; text-align: center; }
  h1, h2 { margin: 0; font: 800 22px/1.25 Montserrat, sans-serif; }
  h1 { margin: 4px 0 28px; color: ${colors.onBrand}; font-size: 28px; }
  section { padding: 28px 20px 12px; border-radius: ${radii.panel}px; background: ${colors.card}; }
  p { color: ${colors.secondaryText}; }
  a { display: block; border-radius: ${radii.card}px; background: ${colors.accent}; color: ${colors.navy};
    font-weight: 700; line-height: ${sizes.control}px; text-decoration: none; }`;

/** Uses no framework, because the page opens on a stranger's phone over a weak signal. */
export function renderPublicPage(container: HTMLElement, locale: string, contentHtml: string): void {
  document.documentElement.lang = locale;
  container.innerHTML = `
    <style>${STYLES}</style>
    <main>
      <img src="${LOGO_URL}" alt="" width="88" height="88">
      <h1>Toolmuster</h1>
      <section>${contentHtml}</section>
    </main>`;
}

export function renderLinkPage(container: HTMLElement, { kind, appUrl }: AppLink): void {
  const locale = navigator.language.startsWith('es') ? 'es' : 'en';
  const strings = { en, es }[locale];
  const { title, message, hint } = strings[kind];
  renderPublicPage(
    container,
    locale,
    `<h2>${title}</h2><p>${message}</p><a>${strings.openApp}</a><p>${hint}</p>`,
  );
  container.querySelector('a')?.setAttribute('href', appUrl);
}
