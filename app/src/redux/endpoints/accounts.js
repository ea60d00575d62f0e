import { command, pagedQuery } from '../endpointHooks';

export const useSetUp = command('POST', '/setup');
export const useSignIn = command('POST', '/auth/login');
export const useSignOut = command('POST', '/auth/logout');
export const useChangePassword = command('POST', '/auth/password');

export const useStores = pagedQuery('/stores', { whole: true });
export const useAddStore = command('POST', '/stores');
export const useChangeStore = command('PATCH', '/stores/:id');

export const useUsers = pagedQuery('/users');
export const useAllUsers = pagedQuery('/users', { whole: true });
export const useAddUser = command('POST', '/users');
export const useChangeUser = command('PATCH', '/users/:id');
