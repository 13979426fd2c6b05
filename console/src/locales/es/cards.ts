import type en from '@/console/src/locales/en/cards';

export default {
  cards: {
    add: 'Agregar tarjeta',
    edit: 'Editar tarjeta',
    person: 'Persona',
    emptyHint:
      'El personal envía sus tarjetas de certificación en la app. También puedes agregarlas o importarlas aquí.',
    pendingCount_one: 'Hay 1 tarjeta en espera. Compara sus datos con la foto.',
    pendingCount_other:
      'Hay {{count, number}} tarjetas en espera, por antigüedad. Compara los datos con cada foto.',
    reasonHint: 'Se le avisa a su titular.',
    makePdf: 'PDF de tarjetas vigentes',
    pdfHint: 'Un solo archivo para el contratista general, con cada tarjeta verificada y vigente, y su foto.',
    pdfValidOn: 'Estas tarjetas están verificadas por la empresa y vigentes al {{date}}.',
    everyone: 'Todos los que tienen una tarjeta vigente',
    leftOut: 'Se omiten por no tener tarjetas vigentes: {{names}}.',
    tooMany: 'Un PDF admite hasta {{maximum, number}} tarjetas. Elige menos personas.',
    download_one: 'Descargar 1 tarjeta',
    download_other: 'Descargar {{count, number}} tarjetas',
  },
} satisfies typeof en;
