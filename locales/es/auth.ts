import type en from '@/locales/en/auth';

export default {
  auth: {
    tagline: 'Cada herramienta, ubicada',
    title: 'Iniciar sesión',
    addressLabel: 'Correo',
    sendCode: 'Enviar código',
    codeTitle: 'Escribe tu código',
    codeSent: 'Enviamos un código de 6 dígitos a {{address}}.',
    codeLabel: 'Código',
    signIn: 'Entrar',
    resendCode: 'Enviar otro código',
    changeAddress: 'Usar otra dirección',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Necesitarás conexión y un código nuevo para volver a entrar.',
    signOutUnsynced_one:
      '{{count}} cambio no se ha sincronizado. Se queda en este teléfono y se envía cuando vuelvas a entrar aquí.',
    signOutUnsynced_other:
      '{{count}} cambios no se han sincronizado. Se quedan en este teléfono y se envían cuando vuelvas a entrar aquí.',
    access: {
      pending: {
        title: 'Solicitud pendiente',
        message: 'La oficina tiene tu solicitud. La app se abrirá sola cuando la aprueben.',
      },
      disabled: { title: 'Tu acceso terminó', message: 'Habla con la oficina si crees que es un error.' },
      revoked: {
        title: 'Se cerró la sesión en este teléfono',
        message: 'Cierra la sesión y vuelve a entrar con un código nuevo.',
      },
    },
    codeEmail: {
      subject: '{{code}} es tu código de Toolmuster',
      body: 'Tu código para entrar a Toolmuster es {{code}}.\n\nSirve una sola vez y vence en {{minutes}} minutos. Si no lo pediste, ignora este correo.',
    },
  },
  validation: { signInCode: 'Escribe los 6 dígitos de tu código' },
  errors: {
    invalid_address: 'Esa dirección no es válida.',
    code_wrong_one: 'Ese código no es correcto. Te queda {{count}} intento.',
    code_wrong_other: 'Ese código no es correcto. Te quedan {{count}} intentos.',
    code_expired: 'Ese código venció. Pide uno nuevo.',
    code_locked: 'Demasiados intentos fallidos. Pide un código nuevo.',
    rate_limited_one: 'Demasiados intentos. Prueba de nuevo en {{count}} minuto.',
    rate_limited_other: 'Demasiados intentos. Prueba de nuevo en {{count}} minutos.',
    unknown_account: 'Ninguna cuenta usa esta dirección. Pide una invitación a tu oficina.',
  },
} satisfies typeof en;
