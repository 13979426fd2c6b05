import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';

import { isSignalSilent, type TagSignal } from './tagSignal';

/** The levels, in dBm, of a tag within arm's reach and of one that touches the phone. */
const CLOSE_RSSI = -62;
const CONTACT_RSSI = -48;
/** Noise and antenna orientation can put either of two tags ahead by this much. */
const AMBIGUITY_MARGIN_DB = 10;
const CONTACT_LISTEN_TIME_MS = 5 * SECOND_MS;
/** Longer than the interval of the slowest supported tag, which could be closer than the strongest so far. */
const FULL_LISTEN_TIME_MS = 11 * SECOND_MS;

/**
 * Lists the tags that could be the one held against the phone, in the order of `signals`. Several are a
 * question for the user. The list is empty until a closer tag has had time to advertise.
 */
export function listPairingCandidates(
  signals: readonly TagSignal[],
  listeningSince: Timestamp,
  now: Timestamp,
): TagSignal[] {
  const activeSignals = signals.filter((signal) => !isSignalSilent(signal, now));
  const maxRssi = activeSignals.reduce((maximum, signal) => Math.max(maximum, signal.rssi), -Infinity);
  const listenTimeMs = maxRssi >= CONTACT_RSSI ? CONTACT_LISTEN_TIME_MS : FULL_LISTEN_TIME_MS;
  if (maxRssi < CLOSE_RSSI || now - listeningSince < listenTimeMs) return [];
  return activeSignals.filter((signal) => signal.rssi > maxRssi - AMBIGUITY_MARGIN_DB);
}
