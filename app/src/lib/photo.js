import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export const CAMERA_DENIED = Symbol('camera denied');

// "Compatible" makes iOS hand over a JPEG in place of HEIC, which browsers cannot show.
const OPTIONS = { mediaTypes: ['images'], quality: 0.6, preferredAssetRepresentationMode: 'compatible' };

function photoOf({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, fileName, mimeType, file }] = assets;
  const name = fileName ?? 'photo.jpg';
  // Only the web gives a `file`.
  return { name, uri, part: file ?? { uri, name, type: mimeType ?? 'image/jpeg' } };
}

/** Gives `{ name, uri, part }` for `useUpload`, null if cancelled, or `CAMERA_DENIED`. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? photoOf(await launchCameraAsync(OPTIONS)) : CAMERA_DENIED;
}

export const choosePhoto = async () => photoOf(await launchImageLibraryAsync(OPTIONS));
