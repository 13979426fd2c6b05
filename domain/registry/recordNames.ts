import type { BaseRecord, CollectionName, RecordReader, RecordTypes } from '@/domain/records/types';

type NameGetter<C extends CollectionName> = (
  record: RecordTypes[C],
  reader: RecordReader,
) => string | undefined;

const NAME_GETTERS: { [C in CollectionName]?: NameGetter<C> } = {
  tools: (tool) => tool.name,
  kits: (kit) => kit.name,
  places: (place) => place.name,
  users: (user) => user.displayName,
  items: (item) => item.name,
  bins: (bin, reader) => reader.getRecord('items', bin.itemId)?.name,
  reorders: (reorder, reader) => reader.getRecord('items', reorder.itemId)?.name,
  counts: (count, reader) => reader.getRecord('places', count.placeId)?.name,
  projects: (project) => project.name,
  planSheets: (sheet) => sheet.title,
  tasks: (task) => task.title,
  comments: (comment, reader) => reader.getRecord('tasks', comment.taskId)?.title,
  equipmentRequests: (request, reader) => reader.getRecord('projects', request.projectId)?.name,
  certifications: (certification) => certification.type,
  messages: (message) => message.body ?? undefined,
};

/** Returns the text by which a user recognises `record`, if it has any. */
export function getRecordName(
  reader: RecordReader,
  collection: CollectionName,
  record: BaseRecord,
): string | undefined {
  return NAME_GETTERS[collection]?.(record as never, reader);
}
