import type en from '@/console/src/locales/en/plans';

export default {
  plans: {
    file: 'PDF o imagen',
    fileHint:
      'Un PDF de hasta {{maxMegabytes}} MB y {{maxPageCount, number}} páginas, un JPEG o un PNG. Un plano lleva hasta {{pixels, number}} pixeles, suficientes para la letra pequeña de una hoja de 36 × 24 pulgadas.',
    revisionDate: 'Fecha de la revisión',
    newRevision: 'Nueva revisión',
    newRevisionOf: 'Nueva revisión de {{title}}',
    revisionHint:
      'Una revisión conserva las marcas en su lugar y la imagen anterior. Se les avisa a quienes tienen tareas abiertas en el plano.',
    rename: 'Cambiar el título',
    openFullSize: 'Abrir en tamaño completo',
    restore: 'Hacerla vigente',
    restoreHint:
      'Al hacer vigente esta revisión se retira la actual, que se conserva. Se les avisa a quienes tienen tareas abiertas en el plano.',
    choosePages: 'Elige las páginas de {{fileName}} que necesitan las cuadrillas.',
    choosePage: 'Elige la página de {{fileName}} que tiene la nueva revisión.',
    allPages: 'Todas las páginas',
    page: 'Página {{pageNumber}}',
    revises: 'Nueva revisión de',
    alreadyAdded: 'Ya se agregó como “{{title}}”',
    summary: 'Planos nuevos: {{sheetCount}} · Revisiones: {{revisionCount}}',
    noPageChosen: 'Elige al menos una página.',
    checkPage: 'Revisa los campos de la página {{pageNumber}}.',
    progress: 'Convirtiendo páginas: {{doneCount}} de {{total}}',
    progressHint:
      'Deja esta pestaña abierta. Si se detiene, elige el mismo archivo otra vez para agregar el resto.',
    uploadCount_one: 'Falta subir {{count}} plano. Deja la consola abierta hasta que termine.',
    uploadCount_other: 'Falta subir {{count}} planos. Deja la consola abierta hasta que terminen.',
    errors: {
      tooLarge: 'Este PDF pesa más de {{maxMegabytes}} MB. Guarda las páginas que necesitas en otro archivo.',
      tooManyPages:
        'Este PDF tiene {{pageCount, number}} páginas y el límite es {{maxPageCount, number}}. Guarda las páginas que necesitas en otro archivo.',
      encrypted: 'Este PDF pide contraseña. Ábrelo en un lector de PDF y guarda una copia sin ella.',
      damaged: 'Este archivo está dañado, incompleto o no es un PDF. Descárgalo o expórtalo otra vez.',
      readerUnavailable: 'No se pudo descargar el lector de PDF. Revisa la conexión y recarga esta página.',
      pageUnreadable:
        'La página {{pageNumber}} está dañada o tardó más de {{pageTimeoutSeconds}} segundos en dibujarse. Déjala fuera para agregar el resto, o expórtala como imagen.',
    },
  },
  requests: {
    description:
      'El equipo que necesitan los capataces, lo más urgente primero. Una solicitud cerrada se ve por 30 días.',
    emptyHint: 'Los capataces solicitan herramientas y materiales en la app.',
  },
} satisfies typeof en;
