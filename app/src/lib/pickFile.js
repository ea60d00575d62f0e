import { getDocumentAsync } from 'expo-document-picker';

// Phones label a CSV file in many ways, and the server checks the content anyway.
export const SPREADSHEET_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Opens the system's picker. Gives `{ name, size, part }`, where `part` goes into a `FormData`, or null if cancelled. */
export async function pickFile(types = '*/*') {
  const { canceled, assets } = await getDocumentAsync({ type: types, base64: false });
  if (canceled) return null;
  const [{ name, size, uri, mimeType, file }] = assets;
  // Only the web gives a `file`.
  return { name, size, part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
