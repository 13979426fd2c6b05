import type { DateRange } from '@/domain/dateRange';
import type { User } from '@/domain/people/types';
import type { BaseRecord, CollectionName, RecordTypes } from '@/domain/records/types';
import type { FirebaseClients } from '@/lib/firebase';
import { createFirebaseBackend } from '@/services/backend/Backend';
import { browserConnectivity } from '@/services/connectivity/browserConnectivity';
import type { DataServices } from '@/services/DataServices';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import { createIndexedDbFileStore, createIndexedDbKeyValueStore } from '@/services/storage/indexedDbStores';

import { fetchCollection } from './export/fetchCollection';
import type { CustodyCursor, CustodyRecord, CustodySubject } from './history/custodyHistory';
import { fetchCustodyHistory } from './history/fetchCustodyHistory';
import { fetchConditionEvents, type ConditionScope } from './pages/reports/fetchConditionEvents';
import { fetchDateRange, type RangeCollection } from './pages/reports/fetchDateRange';

const DATABASE_NAME = 'toolmuster-console';

export interface ConsoleServices extends DataServices {
  fetchCollection(user: User, collection: CollectionName): Promise<BaseRecord[]>;
  fetchCustodyHistory(
    user: User,
    subject: CustodySubject,
    cursor: CustodyCursor | null,
  ): Promise<CustodyRecord[]>;
  fetchConditionEvents(user: User, scope: ConditionScope): Promise<RecordTypes['toolEvents'][]>;
  fetchDateRange<C extends RangeCollection>(
    user: User,
    collection: C,
    range: DateRange,
  ): Promise<RecordTypes[C][]>;
}

export function createBrowserServices(clients: FirebaseClients, linkHost: string): ConsoleServices {
  return {
    linkHost,
    backend: createFirebaseBackend(clients),
    keyValueStore: createIndexedDbKeyValueStore(DATABASE_NAME),
    fileStore: createIndexedDbFileStore(DATABASE_NAME),
    mediaStore: createHttpMediaStore(clients),
    connectivity: browserConnectivity,
    fetchCollection: (user, collection) => fetchCollection(clients.firestore, user, collection),
    fetchCustodyHistory: (...parameters) => fetchCustodyHistory(clients.firestore, ...parameters),
    fetchConditionEvents: (user, scope) => fetchConditionEvents(clients.firestore, user, scope),
    fetchDateRange: (user, collection, range) => fetchDateRange(clients.firestore, user, collection, range),
    createUuid: () => crypto.randomUUID(),
  };
}
