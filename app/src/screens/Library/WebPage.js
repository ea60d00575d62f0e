import { openURL } from 'expo-linking';
import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { layout } from '../../constants/theme';

const OPENS_OUTSIDE = /^(https?|mailto|tel):/i;

/**
 * Fills its parent with the page at `uri`, or with `html`, which may run no script. Links open outside the app.
 * `onMessage(message, answer)` hears what the page posts, as JSON.
 */
export function WebPage({ uri, html, label, onMessage }) {
  const view = useRef(null);
  const answer = (message) => view.current.postMessage(JSON.stringify(message));

  function staysInside({ url }) {
    if (url === uri || url === 'about:blank') return true;
    if (OPENS_OUTSIDE.test(url)) openURL(url);
    return false;
  }
  return (
    <WebView
      ref={view}
      style={layout.fill}
      aria-label={label}
      source={uri ? { uri } : { html }}
      originWhitelist={['*']}
      javaScriptEnabled={Boolean(uri)}
      nestedScrollEnabled
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={staysInside}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data), answer))}
    />
  );
}
