export const notifications = {
  permissionNeeded: 'Allow notifications on this phone first.',
  openSettings: 'Settings',
};
