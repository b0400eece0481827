export const MixScreen = () => null;
