export const WriteReviewScreen = () => null;
