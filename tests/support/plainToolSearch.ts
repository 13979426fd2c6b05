import { getDestinationName } from '@/domain/custody/destinations';
import { listPlaceChain } from '@/domain/places/placeTree';
import { createTextFilter } from '@/domain/search/textFilter';
import { getCategoryName } from '@/domain/tools/categories';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

/** Returns the searched fields of `tool`, one on each line. */
export function getToolText(source, tool) {
  const pendingLine = source.getRecord('transferLines', tool.pendingLineId);
  return [
    ...[tool.name, tool.make, tool.model, tool.assetNo, tool.serialNumber, tool.barcode],
    getCategoryName(source, tool.category),
    source.getRecord('users', getResponsibleUserId(source, tool))?.displayName,
    ...listPlaceChain(source, tool.expectedPlaceId).map((place) => place.name),
    pendingLine && getDestinationName(source, pendingLine),
  ].join('\n');
}

/** The search without an index, as the oracle of tests. */
export function filterEveryTool(source, query) {
  return createTextFilter(source.listRecords('tools'), (tool) => getToolText(source, tool))(query);
}
