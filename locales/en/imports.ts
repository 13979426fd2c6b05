export default {
  errors: { too_many_old_labels: 'A tool can keep at most {{maximum}} old labels.' },
  operations: { importPlaces: 'Import places', importTools: 'Import tools', importItems: 'Import materials' },
};
