export const CheckoutScreen = () => null;
