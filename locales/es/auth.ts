import type en from '@/locales/en/auth';

export default {
  auth: {
    tagline: 'Cada herramienta, ubicada',
    title: 'Iniciar sesión',
    addressLabel: 'Correo o teléfono',
    sendCode: 'Enviar código',
    codeTitle: 'Escribe tu código',
    codeSent: 'Enviamos un código de 6 dígitos a {{address}}.',
    codeSentIfKnown:
      'Si tu oficina te registró con {{address}}, debería llegarte un código de 6 dígitos. Si no llega otro texto, escribe el último código que recibiste o intenta más tarde.',
    codeSentBefore_one:
      'Escribe el último código que enviamos a {{address}}. Todavía sirve. Podremos enviar otro en {{count}} minuto.',
    codeSentBefore_other:
      'Escribe el último código que enviamos a {{address}}. Todavía sirve. Podremos enviar otro en {{count}} minutos.',
    codeLabel: 'Código',
    signIn: 'Entrar',
    resendCode: 'Enviar otro código',
    resendCodeIn: 'Enviar otro código en {{seconds}} s',
    changeAddress: 'Usar otro correo o teléfono',
    joinAction: 'Usar código de empresa',
    joinTitle: 'Únete a tu empresa',
    joinCodeLabel: 'Código de empresa',
    joinCodeHint: 'Pídeselo a tu oficina o a tu capataz.',
    nameLabel: 'Tu nombre',
    joiningCompany: 'Vas a pedir unirte a {{companyName}}',
    askToJoin: 'Pedir unirme',
    inviteTitle: 'Únete a {{companyName}}',
    inviteMessage:
      'Te invitaron con el rol de {{role}}. Para confirmar que eres tú, enviaremos un código a {{address}}.',
    invite: 'Invitación',
    inviteSignsOut: 'Para aceptar esta invitación, cierra la sesión que está abierta en este teléfono.',
    inviteLeavesDemo: 'Para aceptar esta invitación, sal de la demo.',
    inviteUsed: 'Esta invitación ya se aceptó.',
    acceptInvite: 'Aceptar invitación',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Necesitarás conexión y un código nuevo para volver a entrar.',
    signOutUnsynced_one:
      '{{count}} cambio no se ha sincronizado. Se queda en este teléfono y se envía cuando vuelvas a entrar aquí.',
    signOutUnsynced_other:
      '{{count}} cambios no se han sincronizado. Se quedan en este teléfono y se envían cuando vuelvas a entrar aquí.',
    signInAgain: 'Volver a entrar',
    access: {
      pending: {
        title: 'Solicitud pendiente',
        message: 'La oficina tiene tu solicitud. La app se abrirá sola cuando la aprueben.',
      },
      disabled: {
        title: 'Tu acceso terminó',
        message:
          'La oficina terminó tu acceso o rechazó tu solicitud. Habla con ellos si crees que es un error.',
      },
      revoked: {
        title: 'Se cerró la sesión en este teléfono',
        message: 'Vuelve a entrar con un código nuevo.',
      },
    },
    codeEmail: {
      subject: '{{code}} es tu código de Toolmuster',
      body: 'Tu código para entrar a Toolmuster es {{code}}.\n\nSirve una sola vez y vence en {{minutes}} minutos. Si no lo pediste, ignora este correo.',
    },
    codeSms: '{{code}} es tu código de Toolmuster. Vence en {{minutes}} minutos.',
    inviteEmail: {
      subject: 'Únete a {{companyName}} en Toolmuster',
      body: '{{inviterName}} te invitó a {{companyName}} en Toolmuster, la app que lleva el control de tus herramientas.\n\nAbre este enlace en tu teléfono:\n{{url}}\n\n{{alternative}}La invitación sirve una sola vez y vence en {{days}} días.',
      alternative: 'O abre la app y entra con este correo.',
    },
    addressEmail: {
      subject: 'Cambió tu acceso a Toolmuster',
      byOffice:
        '{{actorName}} cambió tu acceso a Toolmuster a: {{addresses}}. Si no lo esperabas, avisa a otro gerente.',
      byUser:
        'A tu cuenta de Toolmuster ahora se entra con: {{addresses}}. Si no fuiste tú, avisa a un gerente.',
      noAddress: 'sin correo ni teléfono',
    },
    inviteSms: 'Entra a {{companyName}} en Toolmuster: {{url}}',
  },
  demo: {
    explore: 'Explorar la demo',
    chooseRole: '¿Quién quieres ser?',
    roleHints: {
      crew: 'Acepta herramientas, toma material, haz tareas',
      foreman: 'Entrega herramientas y revisa certificaciones',
      warehouse: 'Ingresa herramientas, cuenta y pide material',
      manager: 'Mira toda la empresa',
    },
    mark: 'Demo',
    title: 'Estás en la demo',
    message: 'Una empresa inventada, que compartes con otros visitantes y se reinicia cada noche.',
    sampleLabels: 'Etiquetas de muestra',
    sampleLabelsHint:
      'No hay que imprimir nada. Toca una etiqueta aquí, toca Muestras al escanear o escanea esta pantalla con otro teléfono.',
    samples: 'Muestras',
    labelTypes: { tool: 'Herramienta', bin: 'Caja', kit: 'Kit', user: 'Gafete' },
    changeRole: 'Cambiar de rol',
    leave: 'Salir de la demo',
  },
  validation: { signInCode: 'Escribe los 6 dígitos de tu código' },
  errors: {
    code_wrong_one: 'Ese código no es correcto. Te queda {{count}} intento.',
    code_wrong_other: 'Ese código no es correcto. Te quedan {{count}} intentos.',
    code_expired: 'Ese código venció. Pide uno nuevo.',
    code_locked: 'Demasiados intentos fallidos. Pide un código nuevo.',
    code_not_sent:
      'No pudimos enviar el código. Intenta de nuevo en un minuto. Si sigue fallando, avisa a tu oficina.',
    code_undeliverable:
      'El código no se pudo entregar ahí. Revisa lo que escribiste o usa otro correo o teléfono.',
    rate_limited_one: 'Demasiados intentos. Intenta de nuevo en {{count}} minuto.',
    rate_limited_other: 'Demasiados intentos. Intenta de nuevo en {{count}} minutos.',
    address_unconfirmed:
      'Inicia sesión con el correo o teléfono que usaste antes y agrega este en Ajustes. Si ya no lo tienes, pide a tu oficina que lo quite.',
    unknown_account:
      'Ninguna cuenta usa este correo o teléfono. Pide a tu oficina una invitación o el código de empresa.',
    sms_unavailable: 'Los códigos por mensaje de texto no están activados. Usa tu correo.',
    sms_country_unsupported: 'No podemos enviar textos a números de ese país. Usa tu correo.',
    sms_limit_reached: 'Hoy ya no se pueden enviar más códigos por texto. Usa tu correo o intenta mañana.',
    invite_expired:
      'Esta invitación venció o fue reemplazada. Pide otra a tu oficina o únete con el código de empresa.',
    invite_used: 'Esta invitación ya se usó. Entra con tu correo o teléfono.',
    join_code_wrong: 'Ninguna empresa tiene este código. Confírmalo con tu oficina.',
    too_many_join_requests:
      'Hay demasiadas solicitudes pendientes en esta empresa. Pide a la oficina que las responda.',
    already_member:
      'Este correo o teléfono ya pertenece a una empresa. Úsalo para entrar, o pide a esa oficina que lo desactive.',
    company_creation_denied:
      'Este correo no puede crear una empresa. Habla con quien administra este servicio de Toolmuster.',
  },
} satisfies typeof en;
