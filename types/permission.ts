export type PermissionStatus = 'granted' | 'denied';
