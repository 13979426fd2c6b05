import type en from '@/locales/en/erasure';

import privacy from './privacy';

export default {
  privacy,
  settings: {
    ownData: 'Tus datos',
    office: 'Tu oficina',
    officeContactHint: 'Un correo o un teléfono. Todos en la empresa lo ven en los Ajustes de la app.',
    changeOfficeContact: 'Cambiar contacto',
    version: 'Toolmuster {{version}}',
  },
  auth: {
    access: {
      erased: {
        title: 'Tu cuenta fue eliminada',
        message: 'Tus datos personales se están borrando. Este dispositivo no conserva ninguno.',
      },
    },
  },
  erasure: {
    erasedMessage: 'Mensaje eliminado',
    account: {
      action: 'Eliminar mi cuenta',
      title: '¿Eliminar tu cuenta?',
      hint: 'Termina tu acceso y borra tus datos de contacto, tarjetas, firmas y mensajes.',
      kept: 'Tu nombre se queda en el historial de herramientas de la empresa, con los reportes, notas y comentarios que hiciste. La oficina también puede borrar tu nombre.',
      erased:
        'Tu acceso termina. Se borran tu correo, teléfono, tarjetas, firmas y los mensajes que enviaste, con sus fotos. No se puede deshacer.',
      applicant: 'Se borran tu solicitud, tu nombre y tu correo o teléfono.',
      unsynced_one: '{{count}} cambio no se ha sincronizado. Se perderá.',
      unsynced_other: '{{count}} cambios no se han sincronizado. Se perderán.',
      offline: 'Necesitas conexión para eliminarla.',
      confirm: 'Eliminar para siempre',
      lastManager:
        'Eres el último gerente. Primero nombra a otro gerente, o elimina la empresa, lo que también elimina tu cuenta.',
    },
    person: {
      action: 'Borrar datos personales',
      nameAction: 'Borrar nombre',
      title: '¿Borrar los datos de {{name}}?',
      message:
        'Se borran sus datos de contacto, tarjetas, firmas y los mensajes que envió, con sus fotos. No se puede deshacer ni devolverle el acceso.',
      erasesName: 'Borrar también su nombre',
      nameHint:
        'El historial mostrará “Exmiembro” y un código corto, también en las herramientas que aún tiene. Un nombre que alguien escribió en una nota se queda. No se puede deshacer.',
      confirm: 'Borrar para siempre',
      erasedName: 'Exmiembro {{code}}',
    },
    company: {
      action: 'Eliminar la empresa',
      hint: 'Se avisa a todos y la empresa sigue funcionando {{days}} días, en los que cualquier gerente puede restaurarla. Después se eliminan para siempre todas las cuentas, herramientas, registros y fotos. Exporta antes lo que necesites.',
      nameLabel: 'Escribe “{{companyName}}” para confirmar',
      scheduled: '{{companyName}} y todos sus datos se eliminarán: {{date}}',
      restoreHint: 'Hasta entonces, un gerente puede restaurarla.',
      restore: 'Restaurar la empresa',
    },
  },
  fieldNames: { officeContact: 'Contacto de la oficina' },
  errors: {
    account_of_last_manager: 'Eres el último gerente. Primero nombra a otro gerente, o elimina la empresa.',
    company_admin_disabled:
      'Solo un administrador puede eliminar esta empresa. Vuelve a activar a uno en Personas, en la consola.',
    company_name_wrong: 'Ese no es el nombre de la empresa.',
    company_deletion_final: 'Ya terminó el plazo para restaurar esta empresa.',
    user_erased: 'La cuenta de esta persona fue eliminada. Invítala como una persona nueva.',
  },
  notificationKinds: {
    account_deleted: '{{name}} eliminó su cuenta',
    company_deletion_scheduled:
      '{{actorName}} pidió eliminar {{companyName}}. Todos sus datos se eliminan en {{days}} días si ningún gerente la restaura',
    company_restored: '{{actorName}} restauró {{companyName}}. No se eliminará',
  },
} satisfies typeof en;
