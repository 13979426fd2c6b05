export default {
  errors: {
    used_since_import: 'It has been used since the import, so it stays.',
    too_many_old_labels: 'A tool can keep at most {{maximum}} old labels.',
  },
  operations: {
    startImport: 'Start an import',
    importKits: 'Import kits',
    importPeople: 'Import people',
    saveImportAnswers: 'Remember import answers',
    undoImport: 'Undo an import',
    importPlaces: 'Import places',
    importTools: 'Import tools',
    importItems: 'Import materials',
  },
};
