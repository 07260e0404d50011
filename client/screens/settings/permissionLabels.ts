export const PERMISSION_LABELS = {
  granted: 'Allowed',
  denied: 'Off in system settings',
  undetermined: 'Not set up yet',
  unsupported: 'In the phone app only',
};
