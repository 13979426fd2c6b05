import { skipToken, useQuery } from '@tanstack/react-query';
import { collection, getDocsFromServer } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import { DEV_COMPANY_ID } from '@/dev/config';
import { clients, simulatedRadio } from '@/dev/services/devServices';
import type { SimulatedBeacon } from '@/dev/services/SimulatedRadio';
import { listExpectedTools } from '@/domain/counts/tally';
import { RecordStore } from '@/domain/records/RecordStore';
import { toRecord } from '@/domain/registry/documents';
import { getCollectionPath } from '@/domain/registry/paths';
import type { Tool } from '@/domain/tools/types';
import { useAppSelector } from '@/hooks/useInterfaceStore';

export const OUT_OF_RANGE_METERS = 200;
export const DISTANCES_METERS = [0.1, 1, 2, 4, 8, 16, 32, OUT_OF_RANGE_METERS];
/** Most tags are fast enough to follow. Every fifth one is as slow as a tag that saves its battery. */
const INTERVALS_MS = [500, 1000, 700, 3000, 10_000];
const SPARE_TAG_IDS = ['5a4e0000000000000000c41d7e02a9f1', '5a4e0000000000000000c41d7e02b358'];

async function loadRecords(companyId: string): Promise<RecordStore> {
  const records = new RecordStore();
  for (const name of ['places', 'tools'] as const) {
    const snapshot = await getDocsFromServer(
      collection(clients.firestore, getCollectionPath(companyId, name)),
    );
    snapshot.forEach((document) => records.writeRecord(name, toRecord(name, document.data())));
  }
  return records;
}

/** The tags of `placeId` with the last one out of range, a tool from elsewhere, a missing tool and two spares. */
function listSceneBeacons(records: RecordStore, placeId: string): SimulatedBeacon[] {
  const hasTag = (tool: Tool) => tool.bleTagId !== null;
  const expectedTools = listExpectedTools(records, placeId).filter(hasTag);
  const otherTools = (['available', 'missing'] as const).flatMap(
    (status) =>
      records
        .queryRecords('tools', 'status', status)
        .find((tool) => hasTag(tool) && !expectedTools.includes(tool)) ?? [],
  );
  const tools = [...expectedTools, ...otherTools];
  const bleTagIds = new Set([...tools.flatMap((tool) => tool.bleTagId ?? []), ...SPARE_TAG_IDS]);
  return Array.from(bleTagIds, (bleTagId, index) => ({
    bleTagId,
    distanceMeters: index === expectedTools.length - 1 ? OUT_OF_RANGE_METERS : 2 ** (1 + (index % 4)),
    intervalMs: (index < expectedTools.length && INTERVALS_MS[index % INTERVALS_MS.length]) || 500,
    batteryMillivolts: tools[index]?.bleBatteryMillivolts ?? 3050,
  }));
}

/** Puts the simulated phone at one of the company's places: at first the user's van, or else a storage area. */
export function useRadioScene(isPanelVisible: boolean) {
  const session = useAppSelector((state) => state.session);
  const [chosenPlaceId, setChosenPlaceId] = useState<string | null>(null);
  const { data: records, refetch } = useQuery({
    queryKey: ['radioScene', session?.companyId],
    queryFn: session ? () => loadRecords(session.companyId) : skipToken,
    enabled: isPanelVisible || session?.companyId === DEV_COMPANY_ID,
    staleTime: Infinity,
  });
  const places = records?.listRecords('places') ?? [];
  const placeId = (
    places.find(({ id }) => id === chosenPlaceId) ??
    places.find(({ type, responsibleUserId }) => type === 'van' && responsibleUserId === session?.userId) ??
    places.find(({ type }) => type === 'area') ??
    places[0]
  )?.id;

  useEffect(() => {
    if (records && placeId) simulatedRadio.setBeacons(listSceneBeacons(records, placeId));
  }, [placeId, records]);

  function moveToPlace(id: string): void {
    setChosenPlaceId(id);
    void refetch();
  }

  return { records, places, placeId, moveToPlace };
}

export type RadioScene = ReturnType<typeof useRadioScene>;
