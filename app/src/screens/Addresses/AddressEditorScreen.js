export const AddressEditorScreen = () => null;
