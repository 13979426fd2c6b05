import type en from '@/console/src/locales/en/imports';

export default {
  import: {
    description:
      'Usa tu propia hoja de cálculo, o una exportación de Snipe-IT, Shelf, Homebox, Sortly o Asset Panda.',
    drop: 'Suelta aquí una hoja de cálculo',
    hints: {
      tools:
        'Una fila por herramienta. Solo el nombre es obligatorio; los números de activo que falten se crean solos.',
      items: 'Una fila por artículo y lugar. Solo el nombre es obligatorio; cada fila recibe una caja.',
      users: 'Una fila por persona, con el correo o celular que recibirá su invitación.',
    },
    limits:
      'CSV o XLSX, hasta {{megabytes}} MB y {{rows, number}} filas. Verás una vista previa antes de guardar.',
    template: 'Plantilla',
    downloadTemplate: 'Descargar plantilla',
    preview: 'Vista previa',
    previewHint: '{{fileName}} · Nada se guarda hasta que importes.',
    otherFile: 'Elegir otro archivo',
    start_one: 'Importar {{count, number}} fila',
    start_other: 'Importar {{count, number}} filas',
    rowMessage: 'Fila {{rowNumber}}: {{message}}',
    columns: 'Columnas',
    changeColumns: 'Cambiar columnas',
    usedColumns: 'Se usan: {{names}}.',
    ignoredColumns: 'Se ignoran: {{names}}.',
    columnNumber: '(columna {{number}})',
    notInFile: 'No está en el archivo',
    sheet: 'Hoja',
    sheetHint: 'Este libro tiene {{total}} hojas. Se importan de una en una.',
    encoding: 'Guardado como',
    automatic: 'Automático',
    encodings: {
      utf8: 'CSV UTF-8',
      win1252: 'CSV (Windows)',
      macintosh: 'CSV (Macintosh)',
      cp850: 'CSV (MS-DOS)',
    },
    numberFormat: 'Formato de los números',
    decimalSeparators: { point: '1,234.5 (punto decimal)', comma: '1.234,5 (coma decimal)' },
    aliasPrefix: 'Inicio del enlace de las etiquetas anteriores',
    aliasPrefixHint: 'Para un archivo que solo trae el ID con el que termina el enlace de cada etiqueta.',
    newPlaces_one: '{{count}} lugar nuevo',
    newPlaces_other: '{{count}} lugares nuevos',
    newPlacesHint:
      'Revisa el tipo de cada uno. Lo que está en una camioneta o en una obra cuenta como en uso.',
    ignoreNameMatches_one:
      'Agregar {{count, number}} fila como herramienta nueva, aunque haya una con ese nombre en otro lugar',
    ignoreNameMatches_other:
      'Agregar {{count, number}} filas como herramientas nuevas, aunque haya otras con esos nombres en otro lugar',
    ignoreNameMatchesHint: 'Sin número de activo, se toman como las herramientas que ya tienes.',
    sendInvites: 'Enviar las invitaciones ahora',
    sendInvitesHint: 'Si no, envías cada una después, en Personal.',
    row: 'Fila',
    result: 'Resultado',
    identifiers: { tools: 'N.º de activo', items: 'SKU', users: 'Contacto' },
    details: { tools: 'Persona o lugar', items: 'Existencia', users: 'Rol' },
    planned: { create: 'Nueva', update: 'Cambia', unchanged: 'Sin cambio', refuse: 'Rechazada' },
    done: { create: 'Agregada', update: 'Cambiada', unchanged: 'Sin cambio', refuse: 'Rechazada' },
    filters: {
      all: 'Todas ({{total, number}})',
      create: 'Nuevas ({{total, number}})',
      update: 'Con cambios ({{total, number}})',
      unchanged: 'Sin cambio ({{total, number}})',
      refuse: 'Rechazadas ({{total, number}})',
      noted: 'Con nota ({{total, number}})',
    },
    running: 'Importando',
    progress: '{{percent}}% guardado',
    runningHint: 'Deja esta página abierta hasta que termine.',
    offline: 'Sin conexión. La importación sigue sola cuando vuelvas a conectarte.',
    stop: 'Detener',
    stopTitle: '¿Detener la importación?',
    stopHint: 'Las filas ya guardadas se quedan. Vuelve a importar el mismo archivo para agregar el resto.',
    stopped:
      'Se detuvo la importación. Las filas ya guardadas se quedan, y al importar otra vez solo se agrega el resto.',
    finished: 'Importación terminada',
    saved_one: 'Se guardó {{count, number}} fila.',
    saved_other: 'Se guardaron {{count, number}} filas.',
    refused_one: 'Se rechazó {{count, number}} fila. Corrígela y vuelve a importar el mismo archivo.',
    refused_other: 'Se rechazaron {{count, number}} filas. Corrígelas y vuelve a importar el mismo archivo.',
  },
  importIssues: {
    unsupportedFile:
      'Este tipo de archivo no se puede importar. Guárdalo como CSV o como libro de Excel (.xlsx).',
    unreadableFile:
      'No se puede leer este archivo. Puede estar dañado o tener contraseña. Guárdalo otra vez como CSV o XLSX.',
    fileTooLarge: 'Este archivo pesa más de {{maximum}} MB. Divídelo en archivos más chicos.',
    unpackedTooLarge:
      'Este libro ocupa más de {{maximum}} MB al descomprimirse. Guarda como CSV la hoja que necesitas.',
    tooManyRows: 'Este archivo tiene más de {{maximum, number}} filas. Divídelo en archivos más chicos.',
    outOfRangeCell:
      'La celda {{address}} pasa el límite de {{rows, number}} filas y {{columns}} columnas. Bórrala o divide el archivo.',
    noRows:
      'Este archivo no tiene filas que importar. Necesita nombres de columna y al menos una fila debajo.',
    noNameColumn: 'No se encontró la columna de los nombres. Elígela abajo.',
    repeatedColumn: 'Hay dos columnas llamadas “{{column}}”. Deja solo una abajo.',
    unbalancedQuote: 'Hay unas comillas sin cerrar y las filas se juntan. Corrígelas y vuelve a intentarlo.',
    garbledText:
      'Los acentos de “{{value}}” se ven mal. Elige abajo cómo se guardó el archivo, o guárdalo como CSV UTF-8.',
    tooManyCells:
      'Esta fila tiene más celdas que columnas. Pon entre comillas el valor que contiene el separador.',
    spaceBeforeQuote: 'Quita el espacio entre el separador y las comillas.',
    missingName: 'Falta el nombre.',
    tooLong: '{{column}} tiene más de {{maximum}} caracteres.',
    invalidValue: '{{column}}: “{{value}}” no es válido.',
    invalidEmail: '“{{value}}” no es un correo.',
    invalidPhone:
      '“{{value}}” no es un número de celular. Incluye el código de área, o + y el código del país.',
    invalidPlace: 'Un lugar puede tener hasta {{depth}} niveles, de hasta {{maximum}} caracteres cada uno.',
    notNumber: '{{column}}: “{{value}}” no es un número.',
    ambiguousNumber:
      '{{column}}: “{{value}}” puede tener decimales o miles. Elige el formato de los números.',
    mixedUnits: '{{column}}: “{{value}}” no está en la unidad de esta fila, “{{unit}}”.',
    notMoney: '{{column}}: “{{value}}” no es un importe, así que se guarda como texto.',
    notDate: '{{column}}: “{{value}}” no es una fecha completa, así que se guarda como texto.',
    ambiguousDate:
      '{{column}}: “{{value}}” puede empezar con el mes o con el día. Elige el formato de las fechas.',
    valueShortened: '{{column}} se recorta a sus primeros {{maximum, number}} caracteres.',
    tooManyOtherColumns:
      'Una fila guarda hasta {{maximum}} columnas adicionales. Desactiva algunas en Cambiar columnas.',
    otherRecordType:
      'Este archivo parece una lista de personas. Impórtalo como personal, o elige sus columnas abajo.',
    emailLeftOut: '“{{value}}” no es un correo, así que se omite.',
    phoneLeftOut: '“{{value}}” no es un número de celular, así que se omite.',
    invalidQuantity:
      '{{column}}: “{{value}}” debe ir de 0 a menos de mil millones, con tres decimales como máximo.',
    roundedNumber:
      '{{column}}: la hoja lo redondeó a {{value}}. Dale formato de texto a la columna y escríbelo otra vez.',
    zeroPaddedNumber:
      '{{column}}: {{value}} puede tener ceros a la izquierda que solo muestra su formato. Guarda la hoja como CSV para conservarlos.',
    dateCell:
      '{{column}}: la hoja lo convirtió en fecha. Dale formato de texto a la columna y escríbelo otra vez.',
    formulaError: '{{column}} tiene el error de fórmula {{value}}.',
    duplicateRow: '“{{value}}” ya está en la fila {{firstRowNumber}}.',
    ambiguousPlace:
      'Hay varios lugares llamados “{{value}}”. Escribe su nombre completo, como “{{example}}”.',
    ambiguousItem: 'Hay varios artículos con este nombre. Agrega el SKU.',
    otherUnit: 'Este artículo se cuenta en “{{unit}}”, no en “{{value}}”.',
    tooManyPlaces: 'Una importación agrega hasta {{maximum, number}} lugares. Revisa la columna del lugar.',
    tooManyKits: 'Una importación agrega hasta {{maximum, number}} kits. Revisa la columna del kit.',
    addressesOfTwoPeople: 'Este correo y este celular son de dos personas distintas.',
    unknownHolder:
      'Nadie que pueda tener herramientas se llama “{{value}}”. Agrega a esa persona e importa otra vez para asignarla.',
    ambiguousHolder:
      'Hay varias personas llamadas “{{value}}”, así que no se asigna. Agrega una columna con su correo.',
    unknownStatus: 'No se conoce el estado “{{value}}”, así que la herramienta cuenta como utilizable.',
    singleTool: 'La cantidad es {{quantity}}, pero una fila es una sola herramienta.',
    sharedLabel: 'Se omite la etiqueta anterior “{{value}}”, porque también identifica otra cosa.',
    valueAdded: '{{column}} pasa a ser “{{value}}”.',
    valueReplaced: '{{column}} cambia de “{{previous}}” a “{{value}}”.',
    custodyKept: 'Conserva su persona, lugar y estado actuales.',
    noQuantity: 'No hay cantidad, así que la caja empieza vacía.',
    additionalBin: 'Esto agrega una caja a un artículo que ya está en otro lugar.',
    balanceKept: 'Conserva su cantidad actual. Cuéntala en la app para corregirla.',
    minimumFromFirstRow: 'El mínimo y la cantidad a pedir vienen de la fila {{firstRowNumber}}.',
    unknownRole: '“{{value}}” no es un rol, así que esta persona entra como cuadrilla.',
    noAddress: 'Sin correo ni celular no hay invitación.',
    inviteLimit: 'Pasa el límite de invitaciones de hoy. Envíala mañana, en Personal.',
    inactivePerson: 'Esta persona está desactivada o espera aprobación. Revisa Personal.',
    addressAdded: 'El nuevo contacto recibe una invitación.',
    accessKept:
      'Una importación no cambia un rol, no reemplaza un contacto ni agrega uno a quien ya entró. Hazlo en Personal.',
  },
} satisfies typeof en;
