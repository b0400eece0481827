export const SubscriptionScreen = () => null;
