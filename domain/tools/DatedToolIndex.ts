import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordKey } from '@/domain/records/types';

/** The tools that have a value in `dateField`. */
export abstract class DatedToolIndex extends RecordIndex {
  private readonly toolIds = new Set<string>();

  constructor(
    source: RecordSource,
    private readonly dateField: 'dueDate' | 'offRentDate',
  ) {
    super(source, ['tools']);
  }

  applyChange(change: RecordChange): boolean {
    if (change.collection !== 'tools') return false;
    this.indexRecord(change);
    return !change.previous?.[this.dateField] !== !change.current?.[this.dateField];
  }

  listToolIds(): string[] {
    this.completeBuild();
    return Array.from(this.toolIds);
  }

  protected override indexRecord({ id }: RecordKey): void {
    if (this.source.getRecord('tools', id)?.[this.dateField]) this.toolIds.add(id);
    else this.toolIds.delete(id);
  }
}
