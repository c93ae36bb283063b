export const ONBOARDING_STEPS = 3;
