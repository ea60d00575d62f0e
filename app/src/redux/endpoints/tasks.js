import { command, pagedQuery } from '../endpointHooks';

export const useTasks = pagedQuery('/tasks');
export const useAddTask = command('POST', '/tasks');
export const useChangeTask = command('PATCH', '/tasks/:id');
export const useRemoveTask = command('DELETE', '/tasks/:id');
