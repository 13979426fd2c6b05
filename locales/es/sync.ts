import type en from '@/locales/en/sync';

export default {
  sync: {
    title: 'Sincronización',
    offline: 'Sin conexión',
    offlineWithChanges_one: 'Sin conexión · {{count}} cambio sin sincronizar',
    offlineWithChanges_other: 'Sin conexión · {{count}} cambios sin sincronizar',
    unsyncedCount_one: '{{count}} cambio sin sincronizar',
    unsyncedCount_other: '{{count}} cambios sin sincronizar',
    failedCount_one: '{{count}} cambio no se aplicó',
    failedCount_other: '{{count}} cambios no se aplicaron',
    unsyncedMark: 'Sin sincronizar',
    upToDate: 'Todo está sincronizado',
    lastSynced: 'Última sincronización: {{time}}',
    storageFull:
      'Este teléfono no tiene espacio. Tus cambios están a salvo, pero la app necesitará conexión la próxima vez que la abras.',
    failedSection: 'No se aplicaron',
    pendingSection: 'Por sincronizar',
    retryNow: 'Reintentar ahora',
    dismiss: 'Descartar',
    moreSubjects: '{{names}} y {{total}} más',
    unknownChange: 'Cambio',
    conflictDetail: '{{toolName}}: {{cause}}. Por {{userName}} · {{time}}',
    firstLoad: 'Descargando las herramientas de tu compañía',
    loadedCount_one: '{{count, number}} registro cargado',
    loadedCount_other: '{{count, number}} registros cargados',
    firstLoadOffline: 'El primer inicio necesita conexión. Continuará solo cuando tengas señal.',
  },
} satisfies typeof en;
