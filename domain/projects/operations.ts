import { createPlanSheet, createProject, deletePlanSheet, updatePlanSheet, updateProject } from './projects';
import {
  addComment,
  addTaskPhotos,
  blockTask,
  completeTask,
  createTask,
  reopenTask,
  startTask,
  updateTask,
} from './tasks';

export const projectOperations = {
  createProject,
  updateProject,
  createPlanSheet,
  updatePlanSheet,
  deletePlanSheet,
  createTask,
  updateTask,
  startTask,
  blockTask,
  completeTask,
  reopenTask,
  addTaskPhotos,
  addComment,
};
