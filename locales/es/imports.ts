import type en from '@/locales/en/imports';

export default {
  errors: { too_many_old_labels: 'Una herramienta puede conservar hasta {{maximum}} etiquetas anteriores.' },
  operations: {
    importPlaces: 'Importar lugares',
    importTools: 'Importar herramientas',
    importItems: 'Importar materiales',
  },
} satisfies typeof en;
