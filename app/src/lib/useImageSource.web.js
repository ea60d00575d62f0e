import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { callServer } from './apiClient';

const TIMEOUT_MS = 120_000;

/** A browser's image cannot send a token, so the bytes are fetched first. */
export function useImageSource(url) {
  const store = useStore();
  const [loaded, setLoaded] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    callServer(store.getState().session, { url, responseType: 'blob', timeout: TIMEOUT_MS, signal }).then(
      ({ data, error }) => {
        if (signal.aborted) return;
        const uri = data && URL.createObjectURL(data);
        if (uri) signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
        setLoaded({ url, error, source: uri && { uri } });
      },
    );
    return () => controller.abort();
  }, [store, url]);

  return loaded.url === url ? loaded : {};
}
