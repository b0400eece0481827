export const ConsultationScreen = () => null;
