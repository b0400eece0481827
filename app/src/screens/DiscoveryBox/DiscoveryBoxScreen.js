export const DiscoveryBoxScreen = () => null;
