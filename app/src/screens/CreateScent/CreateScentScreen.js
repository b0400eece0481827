export const CreateScentScreen = () => null;
