export const OrderConfirmationScreen = () => null;
