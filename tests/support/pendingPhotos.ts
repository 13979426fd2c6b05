import { seedTestCompany } from './emulator';
import { addTool } from './testCompany';

export const TOOL_PHOTO_PATH = 'tools/tool/photo';

/** Stores a tool, a certification and a message, each with the photo `photo` pending from `crew`. */
export function seedPendingPhotos() {
  const photoFields = { photoUrl: null, pendingPhotos: [{ photoId: 'photo', userId: 'crew' }] };
  return seedTestCompany((company) => {
    addTool(company, { id: 'tool', ...photoFields });
    company.addRecord('certifications', { id: 'card', userId: 'crew', ...photoFields });
    const participantIds = ['crew', 'warehouse'];
    company.addRecord('messages', { id: 'message', participantIds, at: company.now, ...photoFields });
  });
}
