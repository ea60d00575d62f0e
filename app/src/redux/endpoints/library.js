import { command, pagedQuery, recordQuery } from '../endpointHooks';

export const useContentItems = pagedQuery('/content-items');
export const useContentItem = recordQuery('/content-items/:id');
export const useAddArticle = command('POST', '/content-items');
export const useChangeContentItem = command('PATCH', '/content-items/:id');
export const useRemoveContentItem = command('DELETE', '/content-items/:id');
export const useRemoveCover = command('DELETE', '/content-items/:id/file');
export const useShareContentItem = command('POST', '/content-items/:id/share');
export const contentUploadAddress = (id) => (id ? `/content-items/${id}/file` : '/content-items');

export const useCard = recordQuery('/card', { offline: true });
export const useChangeCard = command('PATCH', '/card');
export const useShareCard = command('POST', '/card/share');
export const CARD_PHOTO_ADDRESS = '/card/photo';
export const useRemoveCardPhoto = command('DELETE', CARD_PHOTO_ADDRESS);
