import { getDestinationName } from '@/domain/custody/destinations';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { createTextFilter } from '@/domain/text';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

/** The obvious search, as the oracle of tests and the baseline of the benchmark: normalise and filter every tool. */
export function filterEveryTool(source, query) {
  return createTextFilter(source.listRecords('tools'), (tool) => {
    const pendingLine = source.getRecord('transferLines', tool.pendingLineId);
    return [
      tool.name,
      tool.assetNo,
      tool.serialNumber,
      tool.category,
      source.getRecord('users', getResponsibleUserId(source, tool))?.displayName,
      getPlaceLabel(source, tool.expectedPlaceId),
      pendingLine && getDestinationName(source, pendingLine),
    ].join(' ');
  })(query);
}
