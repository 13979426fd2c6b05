import { useEffect } from 'react';

import { useRecordView } from '@/hooks/data/useRecords';
import { useDetectionReporter } from '@/hooks/useDetectionReporter';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useServices } from '@/hooks/useServices';
import { useOpenRoute } from '@/screens/useOpenRoute';
import type { IncomingLink, LinkHandler } from '@/services/links/LinkDispatcher';

import { findLinkMatch, getLinkTarget } from './linkTargets';

/** Offers each incoming link to `handler` while `isActive`, ahead of the handlers that became active earlier. */
export function useLinkHandler(isActive: boolean, handler: LinkHandler): void {
  const { linkDispatcher } = useServices();
  const handleLink = useLatestCallback(handler);
  useEffect(
    () => (isActive ? linkDispatcher.addHandler(handleLink) : undefined),
    [handleLink, isActive, linkDispatcher],
  );
}

/** Returns a function that opens the screen of a link. */
export function useOpenLink(): (link: IncomingLink) => true {
  const view = useRecordView();
  const openRoute = useOpenRoute();
  const reportDetection = useDetectionReporter();
  return ({ url, isImmediate }) => {
    const match = isImmediate ? findLinkMatch(view, url) : undefined;
    if (match?.type === 'tool') reportDetection({ toolId: match.id });
    openRoute(getLinkTarget(view, url) ?? ['Link', { url }]);
    return true;
  };
}

/** It mounts with the navigator, so a link that arrives earlier waits through sign-in and the first load. */
export function LinkOpener() {
  useLinkHandler(true, useOpenLink());
  return null;
}
