import type en from '@/locales/en/people';

export default {
  settings: {
    title: 'Ajustes',
    emailNotifications: 'Avisos por correo',
  },
  ownAddress: {
    title: 'Tu correo y teléfono',
    current: 'Entras con',
    change: 'Cambiar o agregar',
    hint: 'Te enviaremos un código para confirmarlo. Un correo nuevo reemplaza tu correo, y un número nuevo reemplaza tu número.',
    label: 'Nuevo correo o teléfono',
    confirm: 'Confirmar cambio',
    changed: 'Ahora entras con {{address}}',
  },
  person: {
    title: 'Persona',
    pending: 'Espera aprobación',
    pendingHint: 'Aprueba o rechaza esta solicitud en la consola de la oficina, en Personal.',
    declined: 'Esta solicitud se rechazó o se retiró',
    disabled: 'Ya no tiene acceso',
    heldTools: 'Herramientas',
    toolsToRecover: 'Herramientas por recuperar',
    possiblyWith: 'Quizá la tenga {{name}}',
    tasksToReassign: 'Tareas por reasignar',
    noTools: 'No tiene herramientas',
    sendMessage: 'Enviar un mensaje',
  },
  validation: {
    phone: 'Escribe un celular como (202) 555-0143, o empieza con + y el código del país',
    address: 'Escribe un correo, o un celular con su código de área',
  },
  errors: {
    address_taken: '{{address}} ya es de otra persona, aquí o en otra empresa.',
    address_required: 'Esta persona necesita un correo o un teléfono.',
    own_address: 'Cambia tu propio correo o teléfono en Ajustes, donde lo confirmas con un código.',
    admin_required:
      'Solo un administrador puede cambiar quién es administrador, o el correo o teléfono de un administrador.',
    already_joined: 'Esta persona ya entró y no necesita invitación.',
    invite_limit_reached:
      'El límite diario es de {{total}} invitaciones, {{sms}} de ellas por mensaje de texto, y {{perAddress}} a un mismo correo o teléfono. Intenta de nuevo mañana.',
    user_status_changed: 'El estado de {{name}} no lo permite. Puede que alguien lo haya cambiado.',
    user_holds_tools_one:
      '{{name}} tiene {{count}} herramienta, y un gerente no tiene ninguna. Transfiérela primero, o deja su rol y dale permisos de administrador.',
    user_holds_tools_other:
      '{{name}} tiene {{count}} herramientas, y un gerente no tiene ninguna. Transfiérelas primero, o deja su rol y dale permisos de administrador.',
    last_manager: 'La empresa necesita al menos un gerente o administrador que ya haya entrado.',
    cannot_disable_self: 'No puedes desactivar tu propia cuenta. Pídeselo a otro gerente.',
  },
  notificationKinds: {
    join_requested: '{{name}} pidió unirse a la empresa',
    join_approved: '{{actorName}} aprobó tu solicitud para unirte a {{companyName}}',
    tools_to_recover_one: '{{name}} dejó la empresa. Hay {{count}} herramienta por recuperar',
    tools_to_recover_other: '{{name}} dejó la empresa. Hay {{count}} herramientas por recuperar',
    tasks_to_reassign_one: '{{name}} ya no puede hacer {{count}} tarea abierta. Asígnala a otra persona',
    tasks_to_reassign_other: '{{name}} ya no puede hacer {{count}} tareas abiertas. Asígnalas a otra persona',
    address_attached: '{{actorName}} registró {{address}} para entrar como {{name}}',
    own_address_attached:
      '{{actorName}} registró {{address}} para que entres. Por privacidad, tus mensajes anteriores ya no se abren',
  },
  operations: {
    updateProfile: 'Cambiar ajustes',
    invitePerson: 'Invitar a una persona',
    resendInvite: 'Reenviar una invitación',
    approveUser: 'Aprobar una solicitud para unirse',
    declineUser: 'Rechazar una solicitud para unirse',
    renameUser: 'Cambiar un nombre',
    changeRole: 'Cambiar un rol',
    changeAddresses: 'Cambiar un correo o teléfono',
    disableUser: 'Desactivar a una persona',
    enableUser: 'Activar a una persona',
    revokeSessions: 'Cerrar la sesión de un teléfono perdido',
  },
} satisfies typeof en;
