const STATUSES = {granted: 'granted', default: 'denied', denied: 'blocked'};

// Safari on an iPhone has no Notification.
export const checkPermission = async () =>
  STATUSES[window.Notification?.permission] ?? 'unavailable';

export const requestPermission = async () =>
  STATUSES[await window.Notification?.requestPermission()] ?? 'unavailable';

/** A page cannot open the browser's settings. */
export const openPermissionSettings = null;
