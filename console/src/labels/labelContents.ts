import { formatLabelUrl, type LabelType } from '@/domain/codes/labelCodes';
import { getPlaceLabel, listPlaceIdsWithin } from '@/domain/places/placeTree';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import { isUnretired } from '@/domain/tools/toolRecords';

/** 200 sheets of Avery 5160. */
export const MAX_LABEL_COUNT = 6000;

export interface LabelContent {
  /** The ID of the labeled record. */
  id: string;
  /** The asset number or SKU. Empty for kits, pools and badges. */
  identifier: string;
  name: string;
  /** A bin's place. Where it is empty, the label shows the company's name. */
  detail: string;
  code: string;
  url: string;
}

type LabelFields = Pick<LabelContent, 'id' | 'name' | 'code'> & Partial<LabelContent>;
type PlaceFilter = (...placeIds: (string | null)[]) => boolean;

const LABEL_SOURCES: Record<LabelType, (source: RecordSource, isInPlace: PlaceFilter) => LabelFields[]> = {
  tool: (source, isInPlace) =>
    source
      .listRecords('tools')
      .filter((tool) => isUnretired(tool) && !tool.poolId && isInPlace(tool.expectedPlaceId))
      .map(({ id, name, qrCode, assetNo }) => ({ id, name, code: qrCode, identifier: assetNo })),
  bin: (source, isInPlace) =>
    source
      .listRecords('bins')
      .filter((bin) => isInPlace(bin.placeId))
      .map(({ id, qrCode, itemId, placeId }) => {
        const { name = '', sku = '' } = source.getRecord('items', itemId) ?? {};
        return { id, name, code: qrCode, identifier: sku, detail: getPlaceLabel(source, placeId) };
      }),
  kit: (source, isInPlace) =>
    source
      .listRecords('kits')
      .filter(({ id }) =>
        isInPlace(...source.queryRecords('tools', 'kitId', id).map((tool) => tool.expectedPlaceId)),
      )
      .map(({ id, name, qrCode }) => ({ id, name, code: qrCode })),
  pool: (source, isInPlace) =>
    source.listRecords('pools').flatMap(({ id, name, qrCode, isDissolved }) => {
      const placeIds = isDissolved ? [] : listPoolUnits(source, id).map((unit) => unit.expectedPlaceId);
      return placeIds.length > 0 && isInPlace(...placeIds) ? { id, name, code: qrCode } : [];
    }),
  user: (source) =>
    source
      .queryRecords('users', 'status', 'active')
      .map(({ id, displayName, badgeCode }) => ({ id, name: displayName, code: badgeCode })),
};

/** Lists the labels of one type in the place `placeId` and its areas, or everywhere when it is null. */
export function listLabelContents(
  source: RecordSource,
  type: LabelType,
  placeId: string | null,
  linkHost: string,
): LabelContent[] {
  const includedIds = placeId ? new Set<string | null>(listPlaceIdsWithin(source, placeId)) : null;
  const isInPlace: PlaceFilter = (...placeIds) => !includedIds || placeIds.some((id) => includedIds.has(id));
  return LABEL_SOURCES[type](source, isInPlace).map((fields) => ({
    identifier: '',
    detail: '',
    url: formatLabelUrl(linkHost, type, fields.code),
    ...fields,
  }));
}
