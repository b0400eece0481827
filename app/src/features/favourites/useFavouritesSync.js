export function useFavouritesSync() {}
