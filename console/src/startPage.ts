import { parsePrivacyPath } from '@/domain/links/privacyLinks';

import type { ConsoleServices } from './browserServices';
import { renderLinkPage } from './link/linkPage';
import { parseLinkPath } from './link/linkPaths';
import type { OperatorDetails } from './link/privacyPage';
import { LOGO_URL } from './theme/logoUrl';

/** Shows the public page for a link to the app or about privacy. On any other path, loads the console and its services. */
export function startPage(operator: OperatorDetails, loadServices: () => Promise<ConsoleServices>): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with ID root');
  document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: LOGO_URL }));
  const link = parseLinkPath(window.location.pathname);
  if (link) return renderLinkPage(container, link);
  const privacyPageName = parsePrivacyPath(window.location.pathname);
  if (privacyPageName)
    return void import('./link/privacyPage').then(({ renderPrivacyPage }) =>
      renderPrivacyPage(container, privacyPageName, operator),
    );
  Promise.all([import('./renderConsole'), loadServices()]).then(
    ([{ renderConsole }, services]) => renderConsole(container, services),
    (error: Error) => {
      container.textContent = error.message;
      throw error;
    },
  );
}
