import type en from '@/locales/en/people';

export default {
  settings: { title: 'Ajustes', emailNotifications: 'Avisos por correo' },
  operations: { updateProfile: 'Cambiar ajustes' },
} satisfies typeof en;
