export function useOrderWatch() {}
