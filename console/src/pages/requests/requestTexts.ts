import { formatAmount } from '@/domain/materials/formatAmount';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { assignToolKeys, groupKeyedTools } from '@/domain/pools/toolKeys';
import type { RecordReader } from '@/domain/records/types';
import { getRequestLineName, listSentTools } from '@/domain/requests/requestRules';
import type { EquipmentRequest } from '@/domain/requests/types';

export function listLineTexts(reader: RecordReader, request: EquipmentRequest): string[] {
  return request.lines.map(
    (line) =>
      `${getRequestLineName(reader, line)} (${formatAmount(line.qty, reader.getRecord('items', line.itemId))})`,
  );
}

export function listSentToolTexts(reader: RecordReader, request: EquipmentRequest): string[] {
  return groupKeyedTools(assignToolKeys(listSentTools(reader, request))).map(
    ({ tool, keys }) => `${tool.name} (${isSingleTool(tool) ? tool.assetNo : keys.length})`,
  );
}
