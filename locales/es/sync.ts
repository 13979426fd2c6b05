import type en from '@/locales/en/sync';

export default {
  sync: {
    title: 'Sincronización',
    offline: 'Sin conexión',
    slow: 'Conexión lenta o caída',
    limitReached: 'Límite de envío alcanzado',
    limitEnds: 'Nada se pierde. Sigue: {{time}}',
    unsyncedCount_one: '{{count}} cambio sin sincronizar',
    unsyncedCount_other: '{{count}} cambios sin sincronizar',
    failedCount_one: '{{count}} cambio no se aplicó',
    failedCount_other: '{{count}} cambios no se aplicaron',
    unsyncedMark: 'Sin sincronizar',
    savedOnDevice: 'Guardado en este dispositivo, aún sin enviar',
    upToDate: 'Todo está sincronizado',
    lastSynced: 'Última sincronización: {{time}}',
    nothingWaiting: 'No hay cambios pendientes',
    explanation:
      'Puedes seguir trabajando sin señal. Los cambios se guardan en este teléfono y se sincronizan solos cuando la app está abierta y hay señal. Con la app cerrada puede tardar horas.',
    storageFullTitle: 'Este teléfono no tiene espacio',
    storageFull:
      'Tus cambios están a salvo. Libera espacio o la app podría necesitar señal la próxima vez que la abras.',
    updateRequiredTitle: 'Actualiza la app',
    updateRequired:
      'Ciérrala del todo y ábrela con señal. Si no basta, actualízala en tu tienda de apps. Tus cambios están a salvo, pero mientras tanto pueden faltar advertencias.',
    unreadable: 'No se puede leer este cambio guardado. Revisa lo último que hiciste y repite lo que falte.',
    dependentChanges_one: 'Tampoco tuvo efecto lo que dependía de esto en un cambio posterior: {{names}}.',
    dependentChanges_other:
      'Tampoco tuvo efecto lo que dependía de esto en {{count}} cambios posteriores: {{names}}.',
    partlyApplied: 'El resto de este cambio sí se aplicó.',
    retrying: 'Intentando sincronizar…',
    dismissPhotosTitle: '¿Borrar también las fotos?',
    dismissPhotos: 'Las fotos que no se subieron solo están en este teléfono. Si lo descartas, se borran.',
    failedSection: 'No se aplicaron',
    pendingSection: 'Por sincronizar',
    retryNow: 'Reintentar ahora',
    dismiss: 'Descartar',
    moreSubjects: '{{names}} y {{total}} más',
    unknownChange: 'Cambio',
    conflictDetail: '{{toolName}}: {{cause}}. Por {{userName}} · {{time}}',
    firstLoad: 'Descargando las herramientas de tu empresa',
    loadedCount: '{{loadedCount, number}} de {{totalCount, number}} registros',
    progress: { download: 'Actualizando · {{percent}}%', backfill: 'Cargando el historial · {{percent}}%' },
    firstLoadOffline: 'El primer inicio necesita conexión. Seguirá en cuanto tengas señal.',
  },
} satisfies typeof en;
