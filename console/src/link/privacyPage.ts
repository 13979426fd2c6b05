import { escape } from 'es-toolkit';

import { colors } from '@/components/theme/tokens';
import enPage from '@/console/src/locales/en/privacyPage';
import esPage from '@/console/src/locales/es/privacyPage';
import { formatPrivacyPath, type PrivacyPageName } from '@/domain/links/privacyLinks';
import enPolicy from '@/locales/en/privacy';
import esPolicy from '@/locales/es/privacy';

import { renderPublicPage } from './linkPage';

/** Who runs the deployment and answers for its data. */
export interface OperatorDetails {
  name: string;
  email: string;
}

const STRINGS = { en: { ...enPolicy, ...enPage }, es: { ...esPolicy, ...esPage } };

const STYLES = `
  main { max-width: 680px; padding-top: 32px; }
  section { text-align: left; overflow-wrap: anywhere; }
  h3 { margin: 24px 0 0; }
  h3 + p { margin-top: 4px; }
  a { text-align: center; }
  p a { display: inline-block; margin-right: 20px; background: none; color: ${colors.link}; line-height: 44px;
    text-decoration: underline; }`;

function formatSection({ title, text }: { title: string; text: string }): string {
  return `<h3>${title}</h3><p>${text}</p>`;
}

function formatLink(url: string, text: string): string {
  return `<a href="${escape(url)}">${escape(text)}</a>`;
}

export function renderPrivacyPage(
  container: HTMLElement,
  name: PrivacyPageName,
  operator: OperatorDetails,
): void {
  const language = new URLSearchParams(window.location.search).get('lang') ?? navigator.language;
  const [locale, otherLocale] = language.startsWith('es') ? (['es', 'en'] as const) : (['en', 'es'] as const);
  const strings = STRINGS[locale];
  const { sections, request } = strings;
  const isPolicy = name === 'privacy';
  const mailUrl = `mailto:${operator.email}`;
  const requestQuery = `subject=${encodeURIComponent(request.subject)}&body=${encodeURIComponent(request.body)}`;
  renderPublicPage(
    container,
    locale,
    `<style>${STYLES}</style>
    <h2>${isPolicy ? strings.title : sections.deletion.title}</h2>
    ${isPolicy ? Object.values(sections).map(formatSection).join('') : `<p>${sections.deletion.text}</p>`}
    ${formatSection(request)}
    ${formatLink(`${mailUrl}?${requestQuery}`, request.action)}
    ${formatSection(strings.operator)}
    <p><strong>${escape(operator.name)}</strong><br>${formatLink(mailUrl, operator.email)}</p>
    <p>
      ${isPolicy ? '' : formatLink(formatPrivacyPath('privacy', locale), strings.title)}
      ${formatLink(formatPrivacyPath(name, otherLocale), strings.otherLanguage)}
    </p>`,
  );
}
