import { ImportError } from '@/console/src/import/importIssues';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { createRandomCode } from '@/console/src/randomCodes';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { OperationError } from '@/domain/operations/errors';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { OperationPayload } from '@/domain/registry/operations';

const MAX_NEW_KIT_COUNT = 1000;

interface ResolvedKit {
  /** Undefined until the import has created the kit. */
  id: string | undefined;
  toolCount: number;
}

/** Finds kits by name, counts the tools that the import adds to them, and collects those that it must create. */
export class KitResolver {
  readonly newKitLines: OperationPayload<'importKits'>['lines'] = [];
  private readonly kitsByName = new Map<string, ResolvedKit>();
  private readonly removedIdsByName: Map<string, string>;

  constructor(source: RecordSource, removedSource: RecordSource) {
    for (const { id, name } of source.listRecords('kits'))
      this.kitsByName.set(toNameKey(name), { id, toolCount: source.countRecords('tools', 'kitId', id) });
    this.removedIdsByName = new Map(
      removedSource.listRecords('kits').map(({ id, name }) => [toNameKey(name), id]),
    );
  }

  /** Returns the ID of the kit that `toolCount` more tools join. */
  addTools(name: string, toolCount: number): string | undefined {
    const key = toNameKey(name);
    const kit = this.kitsByName.get(key) ?? { id: undefined, toolCount: 0 };
    if (kit.toolCount + toolCount > MAX_KIT_TOOL_COUNT)
      throw new OperationError('kit_full', { maximum: MAX_KIT_TOOL_COUNT });
    if (!this.kitsByName.has(key)) {
      if (this.newKitLines.length === MAX_NEW_KIT_COUNT)
        throw new ImportError('tooManyKits', { maximum: MAX_NEW_KIT_COUNT });
      this.kitsByName.set(key, kit);
      this.newKitLines.push({ name, qrCode: createRandomCode(), removedId: this.removedIdsByName.get(key) });
    }
    kit.toolCount += toolCount;
    return kit.id;
  }
}
