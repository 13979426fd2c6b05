import { createPlanSheet, createProject, updatePlanSheet, updateProject } from './projects';
import { attachPhoto, restoreSheetRevision } from './sheetRevisions';
import { addComment, addTaskPhotos, removeComment, removeTaskPhoto } from './taskContent';
import {
  blockTask,
  completeTask,
  createTask,
  deleteTask,
  moveTaskPin,
  reopenTask,
  restoreTask,
  startTask,
  updateTask,
} from './tasks';

export const projectOperations = {
  createProject,
  updateProject,
  createPlanSheet,
  updatePlanSheet,
  attachPhoto,
  restoreSheetRevision,
  createTask,
  updateTask,
  startTask,
  blockTask,
  completeTask,
  reopenTask,
  moveTaskPin,
  deleteTask,
  restoreTask,
  addTaskPhotos,
  removeTaskPhoto,
  addComment,
  removeComment,
};
