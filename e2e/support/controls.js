export const CONTROL_ROLES = [
  'button',
  'link',
  'radio',
  'checkbox',
  'switch',
  'tab',
];
