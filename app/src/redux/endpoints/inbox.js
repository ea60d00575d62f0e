import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useNotices = pagedQuery('/notices');
export const useUnread = recordQuery('/notices/unread', { offline: true });
export const useMarkRead = command('POST', '/notices/read');
