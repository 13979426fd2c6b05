import { markStoredDamage } from '@/domain/condition/migrations';
import { deriveToolPeriods } from '@/domain/custody/migrations';
import { purgeEventCoordinates, purgeToolCoordinates } from '@/domain/detections/coordinates';
import { markUsersWithoutSignIn } from '@/domain/people/migrations';
import { createJobProjects } from '@/domain/places/jobProjects';
import { closeCompletedTasks, stampComments } from '@/domain/projects/taskRetention';
import {
  deriveStoredQualifications,
  QUALIFICATIONS_FORMAT_VERSION,
} from '@/domain/qualifications/qualifications';
import type { MigrationTable } from '@/domain/records/defineMigration';
import { createToolCategories } from '@/domain/tools/categories';
import { expireRetiredTools } from '@/domain/tools/retiredLabels';

/** A released migration keeps its number for good. */
export const MIGRATIONS: MigrationTable = {
  2: markStoredDamage,
  3: expireRetiredTools,
  4: closeCompletedTasks,
  5: stampComments,
  6: purgeToolCoordinates,
  7: purgeEventCoordinates,
  8: createToolCategories,
  9: markUsersWithoutSignIn,
  [QUALIFICATIONS_FORMAT_VERSION]: deriveStoredQualifications,
  11: deriveToolPeriods,
  12: createJobProjects,
};
