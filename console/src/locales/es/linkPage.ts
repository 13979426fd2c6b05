import type en from '@/console/src/locales/en/linkPage';

export default {
  openApp: 'Abrir en la app',
  label: {
    title: 'Esta es una etiqueta de Toolmuster',
    message: 'Si trabajas para su dueño, ábrela en la app de Toolmuster.',
    hint: '¿La encontraste? Por favor devuélvela a la empresa que aparece en la etiqueta.',
  },
  record: {
    title: 'Este enlace se abre en la app',
    message: 'Ábrelo en el teléfono donde usas Toolmuster.',
    hint: '¿Aún no tienes la app? En tu oficina te dicen cómo instalarla.',
  },
  invite: {
    title: 'Tienes una invitación',
    message:
      'Instala la app de Toolmuster e inicia sesión con el correo o teléfono que recibió la invitación.',
    hint: '¿Aún no tienes la app? En tu oficina te dicen cómo instalarla.',
  },
} satisfies typeof en;
