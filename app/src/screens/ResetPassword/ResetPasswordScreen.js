export const ResetPasswordScreen = () => null;
