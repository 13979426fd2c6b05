import type en from '@/locales/en/tags';

export default {
  tags: {
    title: 'Etiquetas',
    pair: 'Vincular etiqueta Bluetooth',
    pairHint: 'Búscala y cuéntala sin escanear',
    replace: 'Cambiar etiqueta Bluetooth',
    writeTag: 'Grabar etiqueta',
    writeTagHint: 'Una etiqueta NFC abre esta ficha con un toque',
    nfcUid: 'Etiqueta NFC {{uid}}',
    removal: {
      ble: {
        action: 'Quitar etiqueta Bluetooth',
        message:
          '{{toolName}} solo se podrá contar escaneando. La etiqueta queda libre para otra herramienta.',
      },
      nfc: {
        action: 'Quitar etiqueta NFC',
        message:
          'La etiqueta seguirá abriendo {{toolName}} hasta que la grabes para otra herramienta. Si está bloqueada, no se puede reusar.',
      },
    },
    removed: 'Se quitó la etiqueta',
    unknownTag: 'Etiqueta desconocida',
    batteryLevel: 'Pila {{volts}} V',
    lowBattery: 'La etiqueta tiene poca pila',
    lowBatteryHint: 'Hay que cambiarla pronto, o esta herramienta dejará de salir al buscar y contar.',
    lowBatteries: 'Etiquetas con poca pila',
    noLowBatteries: 'Ninguna tiene poca pila',
    noLowBatteriesHint: 'Las etiquetas avisan cuánta pila tienen cada vez que un teléfono las detecta.',
  },
  bluetooth: {
    allow: 'Permitir Bluetooth',
    off: {
      title: 'El Bluetooth está apagado',
      message:
        'Prende el Bluetooth en los ajustes del teléfono para buscar y contar herramientas por su etiqueta.',
    },
    denied: {
      title: 'Falta el permiso de Bluetooth',
      message:
        'Permite el Bluetooth para Toolmuster en los ajustes del teléfono para buscar y contar herramientas.',
      androidMessage:
        'Permite Dispositivos cercanos y Ubicación precisa para Toolmuster. Android pide los dos para detectar etiquetas. No se rastrean tus movimientos.',
    },
    location_off: {
      title: 'La ubicación está apagada',
      message:
        'Android solo detecta etiquetas con la Ubicación prendida en los ajustes. No se rastrean tus movimientos.',
    },
    unsupported: {
      title: 'Este teléfono no detecta etiquetas Bluetooth',
      message: 'Todavía puedes escanear las etiquetas con la cámara.',
    },
    failed: {
      title: 'El Bluetooth dejó de buscar',
      message: 'Intentando de nuevo. Si sigue igual, apaga y prende el Bluetooth.',
    },
  },
  pairing: {
    holdTag: 'Pon la etiqueta junto al teléfono',
    holdTagHint: 'Préndela primero y aleja las demás unos pasos. Tarda unos 10 segundos.',
    found: 'Etiqueta detectada',
    foundHint: 'Revisa que sea la que tienes en la mano y vincúlala.',
    whichTag: '¿Cuál etiqueta es?',
    whichTagHint: 'Hay {{total}} etiquetas igual de cerca. Aleja las demás o elige por el ID de la etiqueta.',
    pairThisTag: 'Vincular esta etiqueta',
    currentTag: 'Esta herramienta ya tiene esta etiqueta. Pon la nueva junto al teléfono.',
    paired: 'Etiqueta vinculada',
  },
  find: {
    action: 'Localizar',
    nearbyTitle: 'Herramientas cerca',
    heardCount_one: 'Buscando · {{count}} etiqueta detectada',
    heardCount_other: 'Buscando · {{count}} etiquetas detectadas',
    nearbyHint: 'Primero la señal más fuerte. Toca una herramienta para seguir su señal.',
    listening: 'Buscando…',
    nothingHeardHint:
      'Camina despacio. Algunas etiquetas tardan 10 segundos en salir, y las cajas de metal cerradas tapan la señal.',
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
    noTag: 'Esta herramienta no tiene etiqueta Bluetooth',
    noTagHint: 'En bodega pueden vincularle una desde su ficha.',
    missingNearby: 'Hay una herramienta perdida cerca',
    missingNearbyDetail: '{{toolName}} ({{assetNo}}) tiene reporte de pérdida.',
  },
  nfc: {
    read: 'Leer etiqueta NFC',
    holdTag: 'Acerca la etiqueta al teléfono',
    holdTagHint: 'Usa la orilla de arriba en un iPhone, o la parte de atrás en un Android. No la muevas.',
    off: 'El NFC está apagado',
    offHint: 'Prende el NFC en los ajustes del teléfono para leer y grabar etiquetas.',
    steps: {
      ready: {
        title: 'Ten lista una etiqueta NFC en blanco',
        message: 'Al tocarla se abrirá esta herramienta, aunque la app esté cerrada.',
      },
      unlocked: {
        title: 'Etiqueta grabada',
        message: 'Pégala en la herramienta. Con un toque se abre su ficha.',
      },
      locked: {
        title: 'Etiqueta grabada y bloqueada',
        message: 'Pégala en la herramienta. Con un toque se abre su ficha.',
      },
      unconfirmed: {
        title: 'Grabada, falta confirmar el bloqueo',
        message:
          'La etiqueta ya abre esta herramienta. Retírala del teléfono y revisa el bloqueo con otro toque.',
      },
    },
    lock: 'Bloquear la etiqueta',
    lockHint: 'Nadie podrá borrarla ni reusarla',
    confirmLock: '¿Bloquearla para siempre?',
    confirmLockMessage:
      'Una etiqueta bloqueada siempre abre {{toolName}}. Nunca se podrá regrabar ni desbloquear.',
    writeAndLock: 'Grabar y bloquear',
    checkLock: 'Revisar el bloqueo',
    replacesTag: 'Esta herramienta ya tiene etiqueta NFC. Tira la vieja después de grabar la nueva.',
    uid: 'ID de la etiqueta',
  },
  links: {
    title: 'Abrir enlace',
    notRegisteredHint:
      'Nada en este teléfono tiene este código. Si lo acaban de agregar, se abrirá aquí en cuanto se sincronice.',
    noScreen: 'Este enlace no se abre en la app',
    noScreenHint: 'Entra a la consola de oficina desde una computadora para verlo.',
  },
  errors: {
    tag_taken: 'Esta etiqueta ya está en {{toolName}} ({{assetNo}}). Primero quítala de esa herramienta.',
    nfc_off: 'El NFC estaba apagado. Préndelo e intenta de nuevo.',
    nfc_unsupported:
      'Este teléfono no tiene NFC. Usa otro teléfono o escanea el código QR de la herramienta.',
    nfc_cancelled: 'Cancelado. No se grabó nada.',
    nfc_timeout: 'No se detectó ninguna etiqueta. Si la funda es gruesa, quítala e intenta de nuevo.',
    nfc_busy: 'El lector NFC del teléfono está ocupado. Espera unos segundos e intenta de nuevo.',
    nfc_tag_lost: 'La etiqueta se retiró antes de tiempo. Intenta de nuevo sin moverla.',
    nfc_tag_unreadable: 'No se pudo leer esta etiqueta. Intenta de nuevo o usa una NTAG213, 215 o 216.',
    nfc_tag_locked: 'Esta etiqueta está bloqueada y no se puede regrabar. Usa una en blanco.',
    nfc_tag_too_small: 'El enlace no cabe en esta etiqueta. Usa una NTAG213 o más grande.',
    nfc_tag_formatted:
      'Esta etiqueta nueva ya quedó preparada. Retírala del teléfono e intenta de nuevo para grabarla.',
    nfc_tag_different: 'Esa es otra etiqueta. Usa la que acabas de grabar.',
    nfc_tag_empty:
      'No se encontró ningún enlace en esta etiqueta. Intenta de nuevo o pide en bodega que la graben.',
    nfc_write_unverified: 'El enlace no quedó bien grabado. Intenta de nuevo o usa otra etiqueta.',
  },
  operations: {
    pairBleTag: 'Vincular etiqueta Bluetooth',
    removeBleTag: 'Quitar etiqueta Bluetooth',
    bindNfcTag: 'Grabar etiqueta',
    unbindNfcTag: 'Quitar etiqueta NFC',
  },
} satisfies typeof en;
