export const RewardsScreen = () => null;
