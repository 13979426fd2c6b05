// The name of each export is the stored name of its collection.
export * from '@/domain/certifications/collections';
export * from '@/domain/company/collections';
export * from '@/domain/counts/collections';
export * from '@/domain/custody/collections';
export * from '@/domain/detections/collections';
export * from '@/domain/imports/collections';
export * from '@/domain/kits/collections';
export * from '@/domain/materials/collections';
export * from '@/domain/messages/collections';
export * from '@/domain/notifications/collections';
export * from '@/domain/operations/collections';
export * from '@/domain/people/collections';
export * from '@/domain/places/collections';
export * from '@/domain/projects/collections';
export * from '@/domain/removal/collections';
export * from '@/domain/requests/collections';
export * from '@/domain/tools/collections';
