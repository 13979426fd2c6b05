import { importCertifications } from './importCertifications';
import { importItems } from './importItems';
import { importKits } from './importKits';
import { importPeople } from './importPeople';
import { importPlaces } from './importPlaces';
import { importTools } from './importTools';
import { saveImportAnswers } from './saveImportAnswers';
import { startImport } from './startImport';
import { undoImport } from './undoImport';

export const importOperations = {
  startImport,
  importPlaces,
  importKits,
  importPeople,
  importTools,
  importItems,
  importCertifications,
  saveImportAnswers,
  undoImport,
};
