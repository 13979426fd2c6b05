import type en from '@/locales/en/scan';

export default {
  scan: {
    title: 'Escanear',
    hint: 'Apunta la cámara a una etiqueta o código de barras',
    torchOn: 'Prender la luz',
    torchOff: 'Apagar la luz',
    typeCode: 'Escribir código',
    codeLabel: 'Código o número de activo',
    lookUp: 'Buscar',
    cameraOff: 'La cámara está desactivada',
    cameraOffHint: 'Permite la cámara para escanear etiquetas o escribe el código.',
    allowCamera: 'Permitir cámara',
    notRegistered: 'No registrado',
    notRegisteredHint: 'Ninguna herramienta, kit, caja ni gafete en este teléfono tiene ese código.',
    registerTool: 'Registrar herramienta',
    linkToTool: 'Vincular a una herramienta',
    linkToToolOrKit: 'Vincular etiqueta',
    suggestions: 'Nada coincide del todo. Se parecen:',
    moreSuggestions: 'Hay más. Escribe más del nombre o del número.',
    otherKeyboardLayout:
      'El escáner de mano usa otro idioma de teclado. Para usar esta etiqueta por primera vez, escanéala con la cámara.',
    handheldScanner: 'Escáner de mano',
    copyCode: 'Copiar código',
    codeCopied: 'Código copiado',
    chooseTool: '¿Cuál herramienta es?',
    badgeOutsideTransfer: 'Escanea los gafetes dentro de una transferencia',
    startTransfer: 'Iniciar transferencia',
  },
  labelLinks: {
    target: 'Dónde está la etiqueta',
    targets: { tool: 'Herramienta', kit: 'Kit' },
    kitPrompt: '¿En qué kit está la etiqueta?',
    kitMessage: 'Al escanear esta etiqueta, todos verán este kit. Sus otras etiquetas siguen funcionando.',
    kitUnlinkMessage: 'Al escanear esta etiqueta ya no se abrirá el kit.',
    kindQuestion: '¿Qué es {{code}}?',
    kinds: {
      alias: {
        label: 'Una etiqueta solo de esta herramienta',
        detail: 'Al escanearla se abre esta herramienta.',
      },
      barcode: {
        label: 'El código de barras del fabricante',
        detail: 'Es igual en todas las unidades del modelo.',
      },
    },
    saveBarcode: 'Guardar código',
    barcodeSaved: 'Código de barras guardado',
  },
  operations: { linkKitLabel: 'Vincular al kit', unlinkKitLabel: 'Quitar etiqueta del kit' },
} satisfies typeof en;
