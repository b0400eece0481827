export const CatalogueScreen = () => null;
