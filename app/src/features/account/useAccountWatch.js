export function useAccountWatch() {}
