import type en from '@/locales/en/privacy';

export default {
  title: 'Privacidad',
  operatorLink: 'Quién opera este servicio',
  sections: {
    stored: {
      title: 'Qué se guarda',
      text: 'Tu nombre, rol, idioma y correo o teléfono. Tus tarjetas de certificación y sus fotos. Tus firmas por herramientas. Tus mensajes y sus fotos. Lo que haces con herramientas, materiales y tareas, con su hora, notas y fotos. Tu empresa lo usa para llevar el control de sus herramientas, materiales y tarjetas. Nada se vende ni se usa para publicidad.',
    },
    readers: {
      title: 'Quién lo ve',
      text: 'Todos en tu empresa ven tu nombre, rol e historial de trabajo. Los gerentes ven tu correo y teléfono. Los capataces y gerentes ven tus tarjetas; la bodega solo ve sus tipos y vencimientos. Los tres ven tus firmas. En la app, solo tú y la otra persona ven una conversación. Los mensajes no tienen cifrado de extremo a extremo, así que el operador de este servicio tiene acceso técnico a ellos, como a todos los datos guardados.',
    },
    device: {
      title: 'Ubicación, cámara y Bluetooth',
      text: 'Si tu empresa activa la captura de ubicación y tú la permites, la posición de tu teléfono se guarda como el lugar donde se vio una herramienta. Se guarda sin tu nombre, pero puede mostrar dónde estabas en ese momento. Nunca se te rastrea en segundo plano. La cámara lee etiquetas y toma las fotos que tú eliges; se les quitan los datos de ubicación. Bluetooth y NFC solo se usan para los tags de las herramientas.',
    },
    providers: {
      title: 'Proveedores',
      text: 'Google Firebase guarda los datos y gestiona el acceso. Un proveedor de correo y uno de mensajes de texto entregan códigos, invitaciones y avisos. Expo entrega las actualizaciones de la app. Sentry puede recibir reportes de fallas, sin tu nombre, datos de contacto ni mensajes. Estos proveedores pueden ver tu dirección IP; este servicio solo guarda una forma ilegible de ella, cerca de un día, para limitar abusos. Tu dispositivo conserva una copia de los datos de la empresa hasta que cierras sesión.',
    },
    retention: {
      title: 'Cuánto tiempo se conserva',
      text: 'Códigos de acceso: un día. Invitaciones: 30 días después de vencer. Posiciones de herramientas: 90 días, salvo la última de cada una. Fotos reemplazadas o eliminadas: cerca de una semana. Todo lo demás se conserva hasta que se elimine tu cuenta o tu empresa.',
    },
    deletion: {
      title: 'Eliminar tu cuenta',
      text: 'En la app, abre Más, luego Ajustes y luego “Eliminar mi cuenta”. Tu acceso termina de inmediato. Se borran tu correo, teléfono, tarjetas, firmas y los mensajes que enviaste, con sus fotos, normalmente en minutos. Tu nombre y tu historial de trabajo se quedan con tu empresa, cuya oficina también puede borrar tu nombre. Una empresa eliminada se borra por completo a los 30 días.',
    },
  },
} satisfies typeof en;
