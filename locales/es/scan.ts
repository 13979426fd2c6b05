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
    handheldScanner: 'Escáner de mano',
    copyCode: 'Copiar código',
    codeCopied: 'Código copiado',
    chooseTool: '¿Cuál herramienta es?',
    badgeOutsideTransfer: 'Escanea los gafetes dentro de una transferencia',
    startTransfer: 'Iniciar transferencia',
  },
} satisfies typeof en;
