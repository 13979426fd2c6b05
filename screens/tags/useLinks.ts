import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanOutcome } from '@/components/scanner/RecordScanner';
import { parseInviteUrl } from '@/domain/auth/inviteLinks';
import type { CodeMatch } from '@/domain/codes';
import { parseLabelUrl } from '@/domain/codes/labelCodes';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useDetectionReporter } from '@/hooks/useDetectionReporter';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useServices } from '@/hooks/useServices';
import { useOpenRoute } from '@/screens/useOpenRoute';
import { playFeedback } from '@/services/feedback/playFeedback';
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

/** The link of a tag that is tapped from outside the app arrives before the app is in the foreground. */
function useTapReporter(): (toolId: string) => void {
  const { foregroundSignal } = useServices();
  const reportDetection = useDetectionReporter();
  return (toolId) => foregroundSignal.runInForeground(() => reportDetection({ toolId }));
}

/** Returns a function that opens the screen of a link. */
export function useOpenLink(): LinkHandler {
  const view = useRecordView();
  const openRoute = useOpenRoute();
  const reportTap = useTapReporter();
  return ({ url, isImmediate }) => {
    const match = isImmediate ? findLinkMatch(view, url) : undefined;
    if (match?.type === 'tool') reportTap(match.id);
    openRoute(getLinkTarget(view, url) ?? ['Link', { url }]);
    return true;
  };
}

/**
 * While `isActive`, a tool's tag that the phone reads by itself goes to `onMatch` like a scan, instead of opening
 * its card. Returns the same handling for a tag that is read inside the app.
 */
export function useTagTaps(isActive: boolean, onMatch: (match: CodeMatch) => ScanOutcome): LinkHandler {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const reportTap = useTapReporter();

  function handleTap({ url }: IncomingLink): true {
    const match = findLinkMatch(view, url);
    if (!match) pushToast({ tone: 'warning', text: t('scan.notRegistered') });
    if (match?.type === 'tool') reportTap(match.id);
    playFeedback(match ? onMatch(match) : 'refused');
    return true;
  }

  useLinkHandler(isActive, (link) => parseLabelUrl(link.url)?.type === 'tool' && handleTap(link));
  return handleTap;
}

/** It mounts with the navigator, so a link that arrives earlier waits through sign-in and the first load. */
export function LinkOpener() {
  const openLink = useOpenLink();
  useLinkHandler(true, (link) => !parseInviteUrl(link.url) && openLink(link));
  return null;
}
