import type { ConsoleServices } from './browserServices';
import { renderLinkPage } from './link/linkPage';
import { parseLinkPath } from './link/linkPaths';
import { LOGO_URL } from './theme/logoUrl';

/** Shows the public page for a link to the app. On any other path, loads the console and its services. */
export function startPage(loadServices: () => Promise<ConsoleServices>): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with ID root');
  document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: LOGO_URL }));
  const link = parseLinkPath(window.location.pathname);
  if (link) return renderLinkPage(container, link);
  Promise.all([import('./renderConsole'), loadServices()]).then(
    ([{ renderConsole }, services]) => renderConsole(container, services),
    (error: Error) => {
      container.textContent = error.message;
      throw error;
    },
  );
}
