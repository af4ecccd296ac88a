export const onboardingModule = { name: 'onboarding' };
