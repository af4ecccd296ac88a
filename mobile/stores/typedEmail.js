import { create } from 'zustand';

/** Carries an email between the sign-in pages, and keeps it out of their URLs. */
export const useTypedEmail = create(() => ({ email: '' }));
