import type en from '@/console/src/locales/en/pdf';

export default {
  pdf: {
    pageNumber: 'Página {{pageNumber}} de {{pageCount}}',
    noPhoto: 'Sin foto',
    photoUnavailable: 'Foto no disponible',
    photosUnavailable_one: 'No se pudo cargar {{count}} foto. El PDF lo indica en su lugar.',
    photosUnavailable_other: 'No se pudieron cargar {{count}} fotos. El PDF lo indica en su lugar.',
    failed: 'No se pudo crear el PDF. Revisa tu conexión e inténtalo de nuevo.',
  },
} satisfies typeof en;
