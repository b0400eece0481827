const FRESH_INSTALL = {
  serverAddress: 'http://127.0.0.1:0',
  language: 'en',
  token: null,
  keychainFails: false,
  connected: true,
  launchUrl: null,
  notificationPermission: 'denied',
  permissionAnswer: 'granted',
  pickedPhoto: null,
  clipboard: '',
  unopenableLinks: null,
};

/** The state behind the mocked device libraries. Tests set its fields to stage a phone. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, FRESH_INSTALL, {
    openedLinks: [],
    shared: [],
    listeners: {network: new Set(), appState: new Set(), back: new Set()},
  });

export function listen(kind, listener) {
  const listeners = device.listeners[kind];
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

export const emit = (kind, event) =>
  [...device.listeners[kind]].forEach(listener => listener(event));

resetDevice();
