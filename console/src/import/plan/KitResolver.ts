import { ImportError } from '@/console/src/import/importIssues';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { OperationError } from '@/domain/operations/errors';
import type { RecordSource } from '@/domain/records/RecordStore';

const MAX_NEW_KIT_COUNT = 1000;

interface ResolvedKit {
  /** Undefined until the import has created the kit. */
  id: string | undefined;
  name: string;
  toolCount: number;
}

/** Finds kits by name, counts the tools that the import adds to them, and collects those that it must create. */
export class KitResolver {
  readonly newKitNames: string[] = [];
  private readonly kitsByName = new Map<string, ResolvedKit>();

  constructor(source: RecordSource) {
    for (const { id, name } of source.listRecords('kits'))
      this.kitsByName.set(toNameKey(name), {
        id,
        name,
        toolCount: source.countRecords('tools', 'kitId', id),
      });
  }

  /** Returns the ID of the kit that one more tool joins. */
  addTool(name: string): string | undefined {
    let kit = this.kitsByName.get(toNameKey(name));
    if (!kit) {
      if (this.newKitNames.length === MAX_NEW_KIT_COUNT)
        throw new ImportError('tooManyKits', { maximum: MAX_NEW_KIT_COUNT });
      this.kitsByName.set(toNameKey(name), (kit = { id: undefined, name, toolCount: 0 }));
      this.newKitNames.push(name);
    }
    if (kit.toolCount >= MAX_KIT_TOOL_COUNT)
      throw new OperationError('kit_full', { maximum: MAX_KIT_TOOL_COUNT });
    kit.toolCount += 1;
    return kit.id;
  }
}
