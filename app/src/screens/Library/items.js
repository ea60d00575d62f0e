export const MEGABYTE = 1024 * 1024;

export const KIND_LOOKS = {
  material: { icon: 'folder-open-outline', tone: 'teal' },
  poster: { icon: 'image-outline', tone: 'orange' },
  article: { icon: 'newspaper-outline', tone: 'blue' },
};

export const hasPicture = ({ fileType }) => Boolean(fileType?.startsWith('image/'));

export const sizeOf = (t, bytes) =>
  bytes < MEGABYTE
    ? t('library.kilobytes', { size: Math.ceil(bytes / 1024) })
    : t('library.megabytes', { size: (bytes / MEGABYTE).toFixed(1) });
