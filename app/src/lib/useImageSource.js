import { useSelector } from 'react-redux';

/** Gives `{ source, error }` for an image that the server shows only to those who are signed in. */
export function useImageSource(url) {
  const { server, token } = useSelector((state) => state.session);
  return { source: { uri: `${server.replace(/\/$/, '')}${url}`, headers: { Authorization: `Bearer ${token}` } } };
}
