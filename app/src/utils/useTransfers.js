import { useState } from 'react';
import { useStore } from 'react-redux';
import { callServer } from '../lib/apiClient';
import { handOverFile } from '../lib/download';
import { dataChanged } from '../redux/freshness';

const TRANSFER_TIMEOUT_MS = 600_000;

function useTransfer() {
  const store = useStore();
  return async (request) => {
    const { data, error } = await callServer(store.getState().session, { timeout: TRANSFER_TIMEOUT_MS, ...request });
    if (error) throw error;
    if (request.method) store.dispatch(dataChanged());
    return data;
  };
}

/** A refusal is JSON even where bytes were asked for. */
const bytesOrRefusal = (data, headers, status) =>
  status >= 400 && headers['content-type']?.includes('json') ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Gives `download(url, { name, params })`, which fetches a file as the signed-in user and shares or saves it. */
export function useDownload() {
  const transfer = useTransfer();
  return async (url, { name, params }) =>
    handOverFile(name, await transfer({ url, params, responseType: 'arraybuffer', transformResponse: bytesOrRefusal }));
}

/** Gives `upload(url, file, fields)` for a file from `pickFile`, and its `progress` from 0 to 1, or null when idle. */
export function useUpload() {
  const transfer = useTransfer();
  const [progress, setProgress] = useState(null);

  async function upload(url, file, fields = {}) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields))
      if (value !== null && value !== undefined) body.append(name, String(value));
    body.append('file', file.part);
    setProgress(0);
    return transfer({
      method: 'POST',
      url,
      body,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: (event) => setProgress(event.progress ?? 0),
    }).finally(() => setProgress(null));
  }
  return { upload, progress };
}
