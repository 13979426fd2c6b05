export default {
  settings: { title: 'Settings', emailNotifications: 'Email notifications' },
  operations: { updateProfile: 'Change settings' },
};
