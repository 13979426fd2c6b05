import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordKey } from '@/domain/records/types';
import { ToolModelIndex } from '@/domain/tools/ToolModelIndex';
import type { Tool } from '@/domain/tools/types';

/** Skips the tools that never had a photo, because the console uses models only to find their photos. */
class PhotoModelIndex extends ToolModelIndex {
  private readonly indexedToolIds = new Set<string>();

  protected override indexRecord(key: RecordKey): void {
    if (this.source.getRecord('tools', key.id)?.photoUrl) this.indexedToolIds.add(key.id);
    if (this.indexedToolIds.has(key.id)) super.indexRecord(key);
  }
}

/** Returns the first photo of `tool` or, if it has none, of another unit of its model. */
export function findToolPhoto(source: IndexedSource, tool: Tool): PhotoSource | undefined {
  return (
    listPhotoSources(tool)[0] ??
    listPhotoSources(source.getIndex(PhotoModelIndex).findPhotoTool(tool) ?? tool)[0]
  );
}
