import type en from '@/locales/en/home';

export default {
  home: {
    greeting: 'Hola, {{name}} · {{role}}',
    scanTitle: 'Escanear',
    scanSubtitle: 'Herramienta, caja o kit',
    transferTitle: 'Transferir',
    transferSubtitle: 'Entregar herramientas',
    myTools: 'Mis herramientas',
    noTools: 'No tienes herramientas asignadas',
    noToolsHint: 'Muestra tu gafete a quien te entregue una herramienta.',
    myBadge: 'Mi gafete',
    toolsByStatus: 'Herramientas por estado',
  },
  menu: {
    title: 'Más',
    groups: {
      tools: 'Herramientas',
      materials: 'Materiales',
      work: 'Trabajo',
      people: 'Personal',
      account: 'Cuenta',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Todo lo que guardaste sigue en este teléfono.',
    restart: 'Reiniciar la app',
  },
  badge: { hint: 'Muestra este código a quien te entregue herramientas.' },
} satisfies typeof en;
