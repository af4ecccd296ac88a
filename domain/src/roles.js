export const OWNER = ['owner'];
export const OFFICE = ['owner', 'staff'];
export const TEAM = ['owner', 'staff', 'driver'];
export const CUSTOMER = ['customer'];
export const OFFICE_OR_CUSTOMER = [...OFFICE, ...CUSTOMER];
export const SIGNED_IN = [...TEAM, ...CUSTOMER];

export const isOffice = (role) => OFFICE.includes(role);
