import type en from '@/console/src/locales/en/privacyPage';

export default {
  otherLanguage: 'English',
  operator: {
    title: 'Quién opera este servicio',
    text: 'Si tienes preguntas, o quieres ver o corregir tus datos, escribe a:',
  },
  request: {
    title: 'Pedir la eliminación',
    text: '¿Ya no tienes la app? Pídelo a la oficina de tu empresa o envíanos un correo. Indica tu empresa y el correo o teléfono con el que entras. Confirmamos la solicitud por ese medio antes de borrar nada.',
    action: 'Pedir por correo',
    subject: 'Eliminar mi cuenta de Toolmuster',
    body: 'Por favor, eliminen mi cuenta de Toolmuster.\n\nMi nombre:\nMi empresa:\nMi correo o teléfono de acceso:\nBorrar también mi nombre del historial (sí o no):',
  },
} satisfies typeof en;
