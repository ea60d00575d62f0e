export const ROLES = ['admin', 'manager', 'consultant'];
export const ADMINS = ['admin'];
export const MANAGEMENT = ['admin', 'manager'];
export const STORE_STAFF = ['manager', 'consultant'];
export const STAFF = ROLES;
