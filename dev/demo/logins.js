/** The demo company and its test logins. Every person in it is made up. */
export const DEMO = {
  companyName: 'Peachtree Bin Wash',
  slug: 'peachtree-bin-wash',
  timeZone: 'America/New_York',
  password: 'curbloop-demo',
  logins: [
    { title: 'Owner', role: 'owner', email: 'owner@curbloop.test' },
    { title: 'Office staff', role: 'staff', email: 'staff@curbloop.test' },
    { title: 'Truck 1 driver', role: 'driver', email: 'driver@curbloop.test' },
    { title: 'Truck 2 driver', role: 'driver', email: 'driver2@curbloop.test' },
    { title: 'Truck 3 driver', role: 'driver', email: 'driver3@curbloop.test' },
    { title: 'Customer', role: 'customer', email: 'customer@curbloop.test' },
  ],
};

/** The email address of a role's first test login. */
export const testEmailOf = (role) =>
  DEMO.logins.find((login) => login.role === role).email;

export const isTestLogin = ({ email }) =>
  DEMO.logins.some((login) => login.email === email);
