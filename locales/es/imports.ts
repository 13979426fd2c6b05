import type en from '@/locales/en/imports';

export default {
  errors: {
    used_since_import: 'Se usó después de la importación, así que se conserva.',
    too_many_old_labels: 'Una herramienta puede conservar hasta {{maximum}} etiquetas anteriores.',
  },
  operations: {
    startImport: 'Iniciar una importación',
    importKits: 'Importar kits',
    importPeople: 'Importar personas',
    saveImportAnswers: 'Recordar respuestas de importación',
    undoImport: 'Deshacer una importación',
    importPlaces: 'Importar lugares',
    importTools: 'Importar herramientas',
    importItems: 'Importar materiales',
  },
} satisfies typeof en;
