export const referralsModule = { name: 'referrals' };
