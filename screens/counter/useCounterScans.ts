import { compact, difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage, ScanOutcome } from '@/components/scanner/RecordScanner';
import type { CodeMatch } from '@/domain/codes';
import {
  directScannedTools,
  isJustConfirmed,
  listCounterEntries,
  listOutgoingTools,
  listPoolChoices,
  type CounterDirection,
} from '@/domain/counter/counterList';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { listMatchedTools } from '@/domain/custody/scannedTools';
import { createFailure } from '@/domain/operations/errors';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import type { Pool } from '@/domain/pools/types';
import { canHoldTools } from '@/domain/roles';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useAppStore } from '@/hooks/useInterfaceStore';
import { formatFailure } from '@/lib/formatMessages';
import { EMPTY_COUNTER_DRAFT, updateCounterDraft } from '@/redux/slices/counterSlice';
import { useScanWarning } from '@/screens/warnings/useWarnings';

import type { ConfirmationOptions } from './useCounterSubmission';

/** Builds the list from scans. It reads the store itself, because a handheld scanner can outrun rendering. */
export function useCounterScans(confirmList: (options: ConfirmationOptions) => unknown) {
  const { t } = useTranslation();
  const store = useAppStore();
  const view = useRecordView();
  const user = useCurrentUser();
  const addWarning = useScanWarning();
  const [message, setMessage] = useState<ScanMessage | null>(null);
  const [pool, setPool] = useState<Pool | null>(null);

  /** A null `direction` removes the tools from the list. */
  function setDirection(ids: string[], direction: CounterDirection | null): void {
    const draft = store.getState().counter;
    const lists = { in: difference(draft.in, ids), out: difference(draft.out, ids) };
    if (direction) lists[direction].push(...ids);
    store.dispatch(updateCounterDraft(lists));
  }

  /** Someone who cannot receive tools, such as a person who has left, can still return them. */
  function applyBadge(userId: string): ScanMessage {
    const currentUserId = store.getState().counter.userId;
    const person = view.getRecord('users', userId);
    const name = person?.displayName ?? '';
    if (userId === currentUserId)
      return { outcome: 'duplicate', text: `${t('counter.personLabel')}: ${name}` };
    if (currentUserId) confirmList({ nextUserId: userId });
    else store.dispatch(updateCounterDraft({ userId }));
    const outgoingTools = listOutgoingTools(listCounterEntries(view, user, store.getState().counter), userId);
    return canHoldTools(person)
      ? addWarning({ outcome: 'added', text: `${t('counter.personLabel')}: ${name}` }, outgoingTools)
      : { outcome: 'duplicate', text: `${name}: ${t('errors.receiver_unavailable')}` };
  }

  function applyTools(scannedTools: readonly Tool[]): ScanMessage {
    const draft = store.getState().counter;
    const listedIds = [...draft.in, ...draft.out];
    const { direction, tools } = directScannedTools(view, scannedTools, draft.userId);
    const ids = difference(
      tools.map(({ id }) => id),
      listedIds,
    );
    if (ids.length === 0) return { outcome: 'duplicate', text: t('transfers.batch.duplicate') };
    if (tools.some((tool) => isJustConfirmed(draft, user, tool, Date.now())))
      return { outcome: 'duplicate', text: t('counter.justConfirmed') };
    if (listedIds.length + ids.length > MAX_TRANSFER_LINE_COUNT)
      return { outcome: 'refused', text: t('errors.transfer_full') };
    setDirection(ids, direction);

    // A tool that cannot move stays on the list, where its row offers the remedy.
    const entries = listCounterEntries(view, user, {
      ...EMPTY_COUNTER_DRAFT,
      userId: draft.userId,
      [direction]: ids,
    });
    const blockedEntry = entries.find((entry) => entry.errorCode);
    if (blockedEntry?.errorCode) {
      const reason = formatFailure(t, createFailure(blockedEntry.errorCode));
      return { outcome: 'refused', text: `${blockedEntry.tool.assetNo}: ${reason}` };
    }
    const holder = draft.userId ? entries.find((entry) => entry.holder)?.holder : undefined;
    const texts = [
      t(`counter.added.${direction}`, { count: ids.length, name: entries[0]?.tool.name }),
      holder && t('counter.heldBy', { name: holder.displayName }),
    ];
    return addWarning(
      { outcome: holder ? 'duplicate' : 'added', text: compact(texts).join(' · ') },
      listOutgoingTools(entries, draft.userId),
    );
  }

  /** Units are interchangeable, so only a badge tells whose come in. */
  function applyPool(scannedPool: Pool): ScanMessage {
    const { userId } = store.getState().counter;
    if (!userId) return { outcome: 'refused', text: t('counter.badgeFirst') };
    if (listPoolChoices(view, scannedPool.id, userId).length === 0)
      return { outcome: 'refused', text: t('counter.noUnits', { name: scannedPool.name }) };
    setPool(scannedPool);
    return { outcome: 'duplicate', text: t('pools.howMany') };
  }

  function applyMatch(match: CodeMatch): ScanMessage {
    if (match.type === 'user') return applyBadge(match.id);
    if (match.type === 'bin' || match.type === 'item')
      return { outcome: 'refused', text: t(`transfers.batch.wrongLabel.${match.type}`) };
    const scannedPool = findMatchedPool(view, match);
    if (scannedPool) return applyPool(scannedPool);
    const tools = listMatchedTools(view, match);
    return tools.length > 0 ? applyTools(tools) : { outcome: 'refused', text: t('transfers.batch.emptyKit') };
  }

  function handleMatch(match: CodeMatch): ScanOutcome {
    const nextMessage = applyMatch(match);
    setMessage(nextMessage);
    return nextMessage.outcome;
  }

  function closePool(): void {
    setPool(null);
    setMessage(null);
  }

  return { message, handleMatch, setDirection, pool, closePool };
}
