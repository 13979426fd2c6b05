import { clamp } from 'es-toolkit';

import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';

/** The levels, in dBm, of an empty and a full meter. */
const WEAKEST_RSSI = -100;
const STRONGEST_RSSI = -48;
const SMOOTHING_TIME_MS = 2 * SECOND_MS;
const BASELINE_TIME_MS = 5 * SECOND_MS;
/** Keeps some smoothing for tags that advertise only every few seconds. */
const MAX_SAMPLE_INTERVAL_MS = 1.5 * SECOND_MS;
const TREND_THRESHOLD_DB = 3.5;
/** A tag overtakes its neighbor in a list only when it is stronger by this much. */
const REORDER_THRESHOLD_DB = 8;
const MIN_SIGNAL_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_SIGNAL_TIMEOUT_MS = 22 * SECOND_MS;
const SLOWEST_PULSE_INTERVAL_MS = 1800;
const FASTEST_PULSE_INTERVAL_MS = 200;

export const SIGNAL_LEVELS = ['weak', 'medium', 'strong', 'very_strong'] as const;
export type SignalLevel = (typeof SIGNAL_LEVELS)[number];
export type SignalTrend = 'closer' | 'farther' | 'steady';

interface SignalSample {
  bleTagId: string;
  batteryMillivolts: number | null;
  rssi: number | null;
  heardAt: Timestamp;
}

export interface TagSignal extends SignalSample {
  /** An exponential moving average, in dBm. */
  rssi: number;
  /** A slower average. It orders lists, and `rssi` shows the trend against it. */
  baselineRssi: number;
  firstHeardAt: Timestamp;
  sampleCount: number;
}

export function addSignalSample(signal: TagSignal | undefined, sample: SignalSample): TagSignal {
  // iOS reports 127 when it has no measurement.
  const sampleRssi = sample.rssi !== null && sample.rssi < 0 ? sample.rssi : (signal?.rssi ?? WEAKEST_RSSI);
  if (!signal) {
    return {
      ...sample,
      rssi: sampleRssi,
      baselineRssi: sampleRssi,
      firstHeardAt: sample.heardAt,
      sampleCount: 1,
    };
  }
  const sampleCount = signal.sampleCount + 1;
  const intervalMs = clamp(sample.heardAt - signal.heardAt, 0, MAX_SAMPLE_INTERVAL_MS);
  // The first samples form a plain mean, so that the noise of the very first one does not linger.
  const getWeight = (timeConstantMs: number) =>
    Math.max(1 / sampleCount, 1 - Math.exp(-intervalMs / timeConstantMs));
  return {
    bleTagId: signal.bleTagId,
    batteryMillivolts: sample.batteryMillivolts ?? signal.batteryMillivolts,
    rssi: signal.rssi + (sampleRssi - signal.rssi) * getWeight(SMOOTHING_TIME_MS),
    baselineRssi: signal.baselineRssi + (sampleRssi - signal.baselineRssi) * getWeight(BASELINE_TIME_MS),
    heardAt: sample.heardAt,
    firstHeardAt: signal.firstHeardAt,
    sampleCount,
  };
}

/** Returns a meter reading from 0 to 1. It is no distance: walls and bodies weaken a signal as range does. */
export function getSignalStrength(rssi: number): number {
  return clamp((rssi - WEAKEST_RSSI) / (STRONGEST_RSSI - WEAKEST_RSSI), 0, 1);
}

export function getSignalLevel(rssi: number): SignalLevel {
  return SIGNAL_LEVELS[Math.floor(getSignalStrength(rssi) * SIGNAL_LEVELS.length)] ?? 'very_strong';
}

export function getSignalTrend({ rssi, baselineRssi }: TagSignal): SignalTrend {
  if (Math.abs(rssi - baselineRssi) < TREND_THRESHOLD_DB) return 'steady';
  return rssi > baselineRssi ? 'closer' : 'farther';
}

/** Returns whether the tag has missed about three of its own advertising intervals. */
export function isSignalSilent({ heardAt, firstHeardAt, sampleCount }: TagSignal, now: Timestamp): boolean {
  const meanIntervalMs =
    sampleCount > 1 ? (heardAt - firstHeardAt) / (sampleCount - 1) : MIN_SIGNAL_TIMEOUT_MS;
  return now - heardAt > clamp(3 * meanIntervalMs, MIN_SIGNAL_TIMEOUT_MS, MAX_SIGNAL_TIMEOUT_MS);
}

/** Returns the pause between two beeps. Equal steps of `strength` multiply the rate, as the ear expects. */
export function getPulseIntervalMs(strength: number): number {
  return SLOWEST_PULSE_INTERVAL_MS * (FASTEST_PULSE_INTERVAL_MS / SLOWEST_PULSE_INTERVAL_MS) ** strength;
}

/** Orders `signals` strongest first, but keeps the order of `previousSignals` where only noise separates two. */
export function rankSignals(
  signals: readonly TagSignal[],
  previousSignals: readonly TagSignal[],
): TagSignal[] {
  const unrankedSignals = new Map(signals.map((signal) => [signal.bleTagId, signal]));
  const ranking: TagSignal[] = [];

  function insertSignal(signal: TagSignal, thresholdDb: number): void {
    let index = ranking.length;
    // Looks past neighbors within the threshold, so that a chain of small gaps cannot hide a large one.
    for (let candidateIndex = index - 1; candidateIndex >= 0; candidateIndex -= 1) {
      const marginDb = signal.baselineRssi - (ranking[candidateIndex]?.baselineRssi ?? 0);
      if (marginDb > thresholdDb) index = candidateIndex;
      else if (marginDb <= -thresholdDb) break;
    }
    ranking.splice(index, 0, signal);
    unrankedSignals.delete(signal.bleTagId);
  }

  for (const { bleTagId } of previousSignals) {
    const signal = unrankedSignals.get(bleTagId);
    if (signal) insertSignal(signal, REORDER_THRESHOLD_DB);
  }
  unrankedSignals.forEach((signal) => insertSignal(signal, 0));
  return ranking;
}
