export { BusinessCardScreen } from './BusinessCardScreen';
export { LibraryEditScreen } from './LibraryEditScreen';
export { LibraryItemScreen } from './LibraryItemScreen';
export { LibraryScreen } from './LibraryScreen';
