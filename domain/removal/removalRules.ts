import { attempt } from 'es-toolkit';
import { parse as parseUuid } from 'uuid';

import { encodeLabelCode, LABEL_CODE_LENGTH } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { kits } from '@/domain/kits/collections';
import { bins, items } from '@/domain/materials/collections';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { users } from '@/domain/people/collections';
import { createEmptyContact, getContact, releaseAddresses } from '@/domain/people/contacts';
import { places } from '@/domain/places/collections';
import { getRejoinedPoolId } from '@/domain/pools/poolRecords';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { RecordReader, RecordTypes } from '@/domain/records/types';
import { canHoldTools } from '@/domain/roles';
import { foldText } from '@/domain/text';
import { ensureCategory } from '@/domain/tools/categories';
import { categories, tools } from '@/domain/tools/collections';
import { updateInspectionRetention } from '@/domain/tools/inspectionRetention';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import { assertLabelCodeUnused, findCodeOwnerName } from '@/domain/tools/toolCodes';
import { assertIdentifiersUnused } from '@/domain/tools/toolDetails';
import { isUnretired } from '@/domain/tools/toolRecords';
import { deriveToolStatus } from '@/domain/tools/toolStatus';

import { JOB_REMOVAL_RULES } from './jobRemovalRules';
import type { RemovalRule, RestorableCollection } from './types';

/** Leaves room for a suffix within the limits of asset numbers, SKUs and names. */
const MAX_SUFFIXED_TEXT_LENGTH = 56;

/** Returns `text`, or the first of "text (2)", "text (3)" and so on that is not taken. */
function findUnusedText(text: string, isTaken: (candidate: string) => boolean): string {
  let candidate = text;
  for (let number = 2; isTaken(candidate); number += 1)
    candidate = `${text.slice(0, MAX_SUFFIXED_TEXT_LENGTH)} (${number})`;
  return candidate;
}

/** Returns `labelCode`, or a code derived from it if its label has been put on something else. */
export function reclaimLabelCode(reader: RecordReader, labelCode: string): string {
  const [error] = attempt(() => assertLabelCodeUnused(reader, labelCode));
  if (!error) return labelCode;
  const bytes = parseUuid(deriveRecordId(labelCode, 'labels')).subarray(0, LABEL_CODE_LENGTH);
  return reclaimLabelCode(reader, encodeLabelCode(bytes));
}

/** Returns `tagId`, or null if the tag has been put on another tool. */
function reclaimTag(reader: RecordReader, field: 'nfcUid' | 'bleTagId', tagId: string | null): string | null {
  return tagId && reader.queryRecords('tools', field, tagId).length === 0 ? tagId : null;
}

function listUnusedAliases(reader: RecordReader, aliasCodes: readonly string[]): string[] {
  return aliasCodes.filter((code) => findCodeOwnerName(reader, code, null) === undefined);
}

export const REMOVAL_RULES: { [C in RestorableCollection]: RemovalRule<RecordTypes[C]> } = {
  ...JOB_REMOVAL_RULES,
  tools: {
    definition: tools,
    listReferences: (tool, reader) => [
      // A closed job stays closed if the tool was only seen or lost there.
      ...toRecordKeys('places', [tool.expectedPlaceId, tool.lastSeenPlaceId]).filter(
        ({ id }) =>
          (id === tool.expectedPlaceId && tool.status !== 'missing') ||
          !reader.getRecord('archivedRecords', id),
      ),
      ...toRecordKeys('users', [tool.holderUserId, tool.lastHolderUserId]),
      ...toRecordKeys('kits', [tool.kitId]).filter(
        ({ id }) => reader.getRecord('removedRecords', id)?.reason === 'undone',
      ),
    ],
    releaseRecord(transaction, tool) {
      const { id, status } = tool;
      updateInspectionRetention(transaction, tool, transaction.now);
      if (status === 'retired' && transaction.getRecord('retiredLabels', id))
        transaction.deleteRecord('retiredLabels', id);
    },
    resolveConflicts(reader, tool) {
      const assetNo = findUnusedText(
        tool.assetNo,
        (candidate) => !!attempt(() => assertIdentifiersUnused(reader, { assetNo: candidate }, null))[0],
      );
      const isUsable = tool.status === 'available' || tool.status === 'in_use';
      return {
        assetNo,
        assetNoKey: normalizeCode(assetNo),
        qrCode: reclaimLabelCode(reader, tool.qrCode),
        aliasCodes: listUnusedAliases(reader, tool.aliasCodes),
        nfcUid: reclaimTag(reader, 'nfcUid', tool.nfcUid),
        bleTagId: reclaimTag(reader, 'bleTagId', tool.bleTagId),
        kitId: reader.getRecord('kits', tool.kitId)?.id ?? null,
        status: isUsable ? deriveToolStatus(reader, tool) : tool.status,
      };
    },
    completeRestoration(transaction, { id, category, poolId }) {
      if (poolId) transaction.updateRecord('tools', id, { poolId: getRejoinedPoolId(transaction, id) });
      ensureCategory(transaction, category);
      updateRetiredLabel(transaction, id);
    },
  },
  bins: {
    definition: bins,
    listReferences: (bin) => [
      ...toRecordKeys('items', [bin.itemId]),
      ...toRecordKeys('places', [bin.placeId]),
    ],
    resolveConflicts: (reader, bin) => ({ qrCode: reclaimLabelCode(reader, bin.qrCode) }),
  },
  items: {
    definition: items,
    hasDependents: true,
    releaseRecord(transaction, item) {
      const reorder = findOpenReorder(transaction, item.id);
      if (reorder) transaction.deleteRecord('reorders', reorder.id);
    },
    resolveConflicts(reader, item) {
      const sku = findUnusedText(
        item.sku,
        (candidate) => reader.queryRecords('items', 'skuKey', normalizeCode(candidate)).length > 0,
      );
      return { sku, skuKey: normalizeCode(sku) };
    },
  },
  kits: {
    definition: kits,
    resolveConflicts: (reader, kit) => ({
      qrCode: reclaimLabelCode(reader, kit.qrCode),
      aliasCodes: listUnusedAliases(reader, kit.aliasCodes),
    }),
    completeRestoration(transaction, kit, memberIds) {
      for (const tool of memberIds.map((id) => transaction.getRecord('tools', id))) {
        if (tool && isUnretired(tool) && !tool.kitId && !tool.poolId)
          transaction.updateRecord('tools', tool.id, { kitId: kit.id });
      }
    },
  },
  categories: { definition: categories },
  places: {
    definition: places,
    hasDependents: true,
    listReferences: (place) => toRecordKeys('places', [place.parentPlaceId]),
    resolveConflicts(reader, { companyId, parentPlaceId, name, responsibleUserId }) {
      const siblingNames = reader
        .queryRecords('places', 'companyId', companyId)
        .flatMap((place) => (place.parentPlaceId === parentPlaceId ? foldText(place.name) : []));
      return {
        name: findUnusedText(name, (candidate) => siblingNames.includes(foldText(candidate))),
        responsibleUserId: canHoldTools(reader.getRecord('users', responsibleUserId))
          ? responsibleUserId
          : null,
      };
    },
  },
  users: {
    definition: users,
    // A person returns without addresses, so that no operation of another role gives anyone access.
    releaseRecord(transaction, user) {
      releaseAddresses(transaction, getContact(transaction, user.id));
      transaction.setRecord('userContacts', createEmptyContact(user.id));
      transaction.deleteRecord('userContacts', user.id);
    },
  },
};
