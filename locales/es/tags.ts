import type en from '@/locales/en/tags';

export default {
  tags: {
    pair: 'Vincular tag Bluetooth',
    pairHint: 'Localízala y cuéntala sin escanear',
    replace: 'Cambiar tag Bluetooth',
    writeTag: 'Grabar tag',
    writeTagHint: 'Un tag NFC abre esta ficha con un toque',
    nfcUid: 'Tag NFC {{uid}}',
    removal: {
      ble: {
        action: 'Quitar tag Bluetooth',
        message: '{{toolName}} solo se podrá contar escaneando. El tag queda libre para otra herramienta.',
      },
      nfc: {
        action: 'Quitar tag NFC',
        message:
          'El tag seguirá abriendo {{toolName}} hasta que lo grabes para otra herramienta. Si está bloqueado, no se puede reusar.',
      },
    },
    removed: 'Se quitó el tag',
    unknownTag: 'Tag desconocido',
    batteryLevel: 'Pila {{volts}} V',
    lowBattery: 'El tag tiene poca pila',
    lowBatteryHint:
      'Hay que cambiar la pila pronto, o esta herramienta dejará de salir al localizar y contar.',
    lowBatteries: 'Tags con poca pila',
    noLowBatteries: 'Ningún tag tiene poca pila',
    noLowBatteriesHint: 'Los tags avisan cuánta pila tienen cada vez que un teléfono los detecta.',
  },
  bluetooth: {
    allow: 'Permitir Bluetooth',
    off: {
      title: 'El Bluetooth está apagado',
      message:
        'Prende el Bluetooth en los ajustes del teléfono para localizar y contar herramientas por su tag.',
    },
    denied: {
      title: 'Falta el permiso de Bluetooth',
      message:
        'Permite el Bluetooth para Toolmuster en los ajustes del teléfono para localizar y contar herramientas.',
      androidMessage:
        'Permite Dispositivos cercanos y Ubicación precisa para Toolmuster. Android pide los dos para detectar tags. No se rastrean tus movimientos.',
    },
    location_off: {
      title: 'La ubicación está apagada',
      message:
        'Android solo detecta tags con la Ubicación prendida en los ajustes. No se rastrean tus movimientos.',
    },
    unsupported: {
      title: 'Este teléfono no detecta tags Bluetooth',
      message: 'Todavía puedes escanear las etiquetas con la cámara.',
    },
    failed: {
      title: 'El Bluetooth dejó de buscar',
      message: 'Intentando de nuevo. Si sigue igual, apaga y prende el Bluetooth.',
    },
  },
  pairing: {
    holdTag: 'Pon el tag junto al teléfono',
    holdTagHint: 'Préndelo primero y aleja los demás unos pasos. Tarda unos 10 segundos.',
    found: 'Tag detectado',
    foundHint: 'Revisa que sea el que tienes en la mano.',
    whichTag: '¿Cuál tag es?',
    whichTagHint: 'Hay {{total}} tags igual de cerca. Aleja los demás o elige por el ID del tag.',
    pairThisTag: 'Vincular este tag',
    currentTag: 'Esta herramienta ya tiene este tag. Pon el nuevo junto al teléfono.',
    paired: 'Tag vinculado',
  },
  find: {
    action: 'Localizar',
    nearbyTitle: 'Herramientas cerca',
    heardCount_one: 'Buscando · {{count}} tag detectado',
    heardCount_other: 'Buscando · {{count}} tags detectados',
    nearbyHint: 'Primero la señal más fuerte. Toca una herramienta para seguir su señal.',
    listening: 'Buscando…',
    nothingHeardHint:
      'Camina despacio. Algunos tags tardan 10 segundos en salir, y los cajones de metal cerrados tapan la señal.',
    signal: 'Señal',
    levels: {
      none: 'Sin señal',
      weak: 'Débil',
      medium: 'Media',
      strong: 'Fuerte',
      very_strong: 'Muy fuerte',
    },
    trends: { closer: 'Te estás acercando', farther: 'Te estás alejando', steady: 'Sin cambio' },
    notHeard_one: 'Sin señal por {{count}} segundo',
    notHeard_other: 'Sin señal por {{count}} segundos',
    notHeardHint: 'Empieza donde se vio por última vez y abre los cajones de metal.',
    meterHint: 'El medidor muestra señal, no distancia. Las paredes, el metal y tu cuerpo la debilitan.',
    soundOn: 'Prender el sonido',
    soundOff: 'Apagar el sonido',
    noTag: 'Esta herramienta no tiene tag Bluetooth',
    noTagHint: 'En bodega pueden vincularle uno desde su ficha.',
    missingNearby: 'Hay una herramienta perdida cerca',
    missingNearbyDetail: '{{toolName}} ({{assetNo}}) tiene reporte de pérdida.',
  },
  nfc: {
    read: 'Leer tag NFC',
    holdTag: 'Acerca el tag al teléfono',
    holdTagHint: 'Usa la orilla de arriba en un iPhone, o la parte de atrás en un Android. No lo muevas.',
    off: 'El NFC está apagado',
    offHint: 'Prende el NFC en los ajustes del teléfono para leer y grabar tags.',
    steps: {
      ready: {
        title: 'Ten listo un tag NFC en blanco',
        message: 'Al tocarlo se abrirá esta herramienta, aunque la app esté cerrada.',
      },
      unlocked: {
        title: 'Tag grabado',
        message: 'Pégalo en la herramienta. Con un toque se abre su ficha.',
      },
      locked: {
        title: 'Tag grabado y bloqueado',
        message: 'Pégalo en la herramienta. Con un toque se abre su ficha.',
      },
      unconfirmed: {
        title: 'Grabado, falta confirmar el bloqueo',
        message: 'El tag ya abre esta herramienta. Retíralo del teléfono y revisa el bloqueo con otro toque.',
      },
    },
    lock: 'Bloquear el tag',
    lockHint: 'Nadie podrá borrarlo ni reusarlo',
    confirmLock: '¿Bloquearlo para siempre?',
    confirmLockMessage: 'Un tag bloqueado siempre abre {{toolName}}. Nunca se podrá regrabar ni desbloquear.',
    writeAndLock: 'Grabar y bloquear',
    reuse: 'Reusar este tag',
    confirmReuse: '¿Reusar este tag?',
    reuseMessage: 'Dejará de abrir {{toolName}} ({{assetNo}}).',
    reuseUnknownMessage: 'Se borrará el enlace que tiene.',
    reuseResult: 'Ahora abrirá {{toolName}}.',
    checkLock: 'Revisar el bloqueo',
    replacesTag: 'Esta herramienta ya tiene tag NFC. Tira el viejo después de grabar el nuevo.',
    uid: 'ID del tag',
  },
  links: {
    title: 'Abrir enlace',
    notRegisteredHint:
      'Nada en este teléfono tiene este código. Si lo acaban de agregar, se abrirá aquí en cuanto se sincronice.',
    noScreen: 'Este enlace no se abre en la app',
    noScreenHint: 'Entra a la consola de la oficina desde una computadora para verlo.',
  },
  errors: {
    tag_taken: 'Este tag ya está en {{toolName}} ({{assetNo}}). Primero quítalo de esa herramienta.',
    nfc_off: 'El NFC estaba apagado. Préndelo e intenta de nuevo.',
    nfc_unsupported:
      'Este teléfono no tiene NFC. Usa otro teléfono o escanea el código QR de la herramienta.',
    nfc_cancelled: 'Cancelado. No se grabó nada.',
    nfc_timeout: 'No se detectó ningún tag. Si la funda es gruesa, quítala e intenta de nuevo.',
    nfc_busy: 'El lector NFC del teléfono está ocupado. Espera unos segundos e intenta de nuevo.',
    nfc_tag_lost: 'El tag se retiró antes de tiempo. Intenta de nuevo sin moverlo.',
    nfc_tag_unreadable: 'No se pudo leer este tag. Intenta de nuevo o usa un NTAG213, 215 o 216.',
    nfc_tag_locked: 'Este tag está bloqueado y no se puede regrabar. Usa uno en blanco.',
    nfc_tag_in_use: 'Este tag ya abre {{toolName}} ({{assetNo}}). No se grabó nada.',
    nfc_tag_link_unknown:
      'Este tag ya abre algo que no está en este teléfono. No se grabó nada. Sincroniza primero o usa uno en blanco.',
    nfc_tag_too_small: 'El enlace no cabe en este tag. Usa un NTAG213 o más grande.',
    nfc_tag_formatted:
      'Este tag nuevo ya quedó preparado. Retíralo del teléfono e intenta de nuevo para grabarlo.',
    nfc_tag_different: 'Ese es otro tag. Usa el que acabas de grabar.',
    nfc_tag_empty:
      'No se encontró ningún enlace en este tag. Intenta de nuevo o pide en bodega que lo graben.',
    nfc_write_unverified: 'El enlace no quedó bien grabado. Intenta de nuevo o usa otro tag.',
  },
  operations: {
    pairBleTag: 'Vincular tag Bluetooth',
    removeBleTag: 'Quitar tag Bluetooth',
    bindNfcTag: 'Grabar tag',
    unbindNfcTag: 'Quitar tag NFC',
  },
} satisfies typeof en;
