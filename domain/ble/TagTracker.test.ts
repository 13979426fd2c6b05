import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createTlmPayload, createUidPayload } from '@/dev/services/advertisementFrames';
import { SimulatedRadio } from '@/dev/services/SimulatedRadio';
import { MemoryClock } from '@/tests/support/memoryClock';
import { createRandom } from '@/tests/support/random';
import { createTagId } from '@/tests/support/tags';

import { listPairingCandidates } from './pairing';
import { getPulseIntervalMs, getSignalLevel, getSignalTrend, isSignalSilent, rankSignals } from './tagSignal';
import { SIGNAL_RETENTION_MS, TagTracker } from './TagTracker';

const [TAG_A, TAG_B] = [0, 1].map(createTagId);
const SEEDS = range(1, 11);

/** Feeds a tracker from the noisy, lossy simulation. The beacon at index `n` has the ID `createTagId(n)`. */
function startListening(seed, beacons) {
  const clock = new MemoryClock(0);
  const radio = new SimulatedRadio(clock, createRandom(seed).getFraction);
  const tracker = new TagTracker();
  radio.setBeacons(
    beacons.map((beacon, index) => ({ bleTagId: createTagId(index), intervalMs: 1000, ...beacon })),
  );
  radio.startScan((advertisement) => tracker.addAdvertisement(advertisement, clock.now));

  /** Returns the signals at every half second of the next `durationMs`. */
  async function sampleSignals(durationMs) {
    const samples = [];
    while (samples.length < durationMs / 500) {
      await clock.advanceBy(500);
      samples.push(tracker.listSignals(clock.now));
    }
    return samples;
  }

  return { radio, sampleSignals };
}

function listTagIds(signals) {
  return signals.map((signal) => signal.bleTagId);
}

describe('the tracker', () => {
  test('joins telemetry to the tag of the same device, in either order', () => {
    const tracker = new TagTracker();
    tracker.addAdvertisement({ id: 'a', rssi: -60, ...createTlmPayload(2400) }, 0);
    tracker.addAdvertisement({ id: 'b', rssi: -60, ...createUidPayload(TAG_B) }, 1);
    tracker.addAdvertisement({ id: 'a', rssi: -60, ...createUidPayload(TAG_A) }, 2);
    tracker.addAdvertisement({ id: 'b', rssi: -60, ...createTlmPayload(3000) }, 3);
    tracker.addAdvertisement({ id: 'c', rssi: -60, ...createTlmPayload(1000) }, 4);
    expect(tracker.listSignals(5)).toMatchObject([
      { bleTagId: TAG_B, batteryMillivolts: 3000 },
      { bleTagId: TAG_A, batteryMillivolts: 2400 },
    ]);
  });

  test('keeps one signal and its battery level when a tag changes its address', () => {
    const tracker = new TagTracker();
    tracker.addAdvertisement({ id: 'old', rssi: -60, ...createUidPayload(TAG_A) }, 0);
    tracker.addAdvertisement({ id: 'old', rssi: -60, ...createTlmPayload(2400) }, 1);
    tracker.addAdvertisement({ id: 'new', rssi: -60, ...createUidPayload(TAG_A) }, 2);
    expect(tracker.listSignals(3)).toMatchObject([{ bleTagId: TAG_A, batteryMillivolts: 2400, heardAt: 2 }]);
  });

  test.each([127, null])('counts an RSSI of %s as heard without moving the meter', (rssi) => {
    const tracker = new TagTracker();
    tracker.addAdvertisement({ id: 'a', rssi: -80, ...createUidPayload(TAG_A) }, 0);
    tracker.addAdvertisement({ id: 'a', rssi, ...createUidPayload(TAG_A) }, 1000);
    expect(tracker.listSignals(1000)).toMatchObject([{ rssi: -80, heardAt: 1000 }]);
  });

  test('forgets tags and devices after the retention time', () => {
    const tracker = new TagTracker();
    tracker.addAdvertisement({ id: 'a', rssi: -60, ...createUidPayload(TAG_A) }, 0);
    expect(tracker.listSignals(SIGNAL_RETENTION_MS)).toHaveLength(1);
    expect(tracker.listSignals(SIGNAL_RETENTION_MS + 1)).toEqual([]);
    tracker.addAdvertisement({ id: 'a', rssi: -60, ...createTlmPayload(2400) }, SIGNAL_RETENTION_MS + 2);
    expect(tracker.listSignals(SIGNAL_RETENTION_MS + 2)).toEqual([]);
  });
});

describe.each(SEEDS)('under noise with seed %i', (seed) => {
  test('equally near tags keep their order, and one that comes closer rises to the top', async () => {
    const { radio, sampleSignals } = startListening(
      seed,
      range(8).map(() => ({ distanceMeters: 8 })),
    );
    let ranking = rankSignals((await sampleSignals(10_000)).at(-1), []);
    const orders = new Set();
    for (const signals of await sampleSignals(60_000))
      orders.add(String(listTagIds((ranking = rankSignals(signals, ranking)))));
    expect(ranking).toHaveLength(8);
    expect(orders.size).toBeLessThanOrEqual(2);

    const { bleTagId } = ranking.at(-1);
    radio.setDistance(bleTagId, 1);
    for (const signals of await sampleSignals(10_000)) ranking = rankSignals(signals, ranking);
    expect(ranking[0].bleTagId).toBe(bleTagId);
  });

  test('the trend follows the user and rests when they stand still', async () => {
    const { radio, sampleSignals } = startListening(seed, [{ distanceMeters: 16 }]);
    const sampleTrends = async (durationMs) => (await sampleSignals(durationMs)).flat().map(getSignalTrend);
    const stationaryTrends = await sampleTrends(60_000);
    expect(
      stationaryTrends.filter((trend) => trend !== 'steady').length / stationaryTrends.length,
    ).toBeLessThan(0.05);
    radio.setDistance(TAG_A, 2);
    expect(new Set(await sampleTrends(20_000))).toEqual(new Set(['closer', 'steady']));
    radio.setDistance(TAG_A, 16);
    expect(await sampleTrends(6000)).toContain('farther');
  });

  test.each([
    ['takes the tag on the phone', [{ distanceMeters: 0.1 }, { distanceMeters: 2 }], [TAG_A]],
    ['asks about two equally close tags', [{ distanceMeters: 0.1 }, { distanceMeters: 0.1 }], [TAG_A, TAG_B]],
    ['takes no tag across the room', [{ distanceMeters: 5 }], []],
  ])('pairing %s', async (_description, beacons, expectedTagIds) => {
    const signals = (await startListening(seed, beacons).sampleSignals(12_000)).at(-1);
    expect(listTagIds(listPairingCandidates(signals, 0, 12_000)).sort()).toEqual(expectedTagIds);
  });
});

test('pairing waits for a slow tag before it offers one that is merely within reach', () => {
  const signals = [{ bleTagId: TAG_A, rssi: -58, heardAt: 9000, firstHeardAt: 0, sampleCount: 10 }];
  expect(listPairingCandidates(signals, 0, 10_000)).toEqual([]);
  expect(listPairingCandidates(signals, 0, 11_000)).toEqual(signals);
});

test('silence is measured against the interval of each tag', () => {
  const createSignal = (intervalMs) => ({ firstHeardAt: -4 * intervalMs, heardAt: 0, sampleCount: 5 });
  expect(isSignalSilent(createSignal(500), 6000)).toBe(true);
  expect(isSignalSilent(createSignal(10_000), 20_500)).toBe(false);
  expect(isSignalSilent(createSignal(10_000), 23_000)).toBe(true);
});

test('levels rise and pulses quicken with the signal', () => {
  expect([-110, -95, -80, -70, -50, -20].map(getSignalLevel)).toEqual([
    'weak',
    'weak',
    'medium',
    'strong',
    'very_strong',
    'very_strong',
  ]);
  expect([0, 0.5, 1].map(getPulseIntervalMs).map(Math.round)).toEqual([1800, 600, 200]);
});
