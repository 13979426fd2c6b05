import type { RecordSource } from './RecordStore';

export function hasKits(source: RecordSource): boolean {
  return source.listRecords('kits').length > 0;
}

export function hasMaterials(source: RecordSource): boolean {
  return source.listRecords('items').length > 0;
}

export function hasProjects(source: RecordSource): boolean {
  return source.listRecords('projects').length > 0;
}
