export const enrollmentModule = { name: 'enrollment' };
