import { openURL } from 'expo-linking';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';
import { layout } from '../../constants/theme';
import { useToast } from '../../redux/toast';

const OPENS_OUTSIDE = /^(https?|mailto|tel):/i;

/**
 * Fills its parent with the page at `uri`, or with `html`, which may run no script. Links open outside the app.
 * `onMessage(message, answer)` hears what the page posts, as JSON.
 */
export function WebPage({ uri, html, label, onMessage }) {
  const { t } = useTranslation();
  const view = useRef(null);
  // The system may end a web view's process while the app is in the background, which leaves it blank.
  const [life, setLife] = useState(0);
  const revive = () => setLife(life + 1);
  const toast = useToast();
  const answer = (message) => view.current.postMessage(JSON.stringify(message));

  function staysInside({ url }) {
    if (url === uri || url === 'about:blank') return true;
    if (OPENS_OUTSIDE.test(url)) openURL(url).catch(() => toast(t('library.linkFailed'), 'red'));
    return false;
  }
  return (
    <WebView
      key={life}
      ref={view}
      style={layout.fill}
      aria-label={label}
      source={uri ? { uri } : { html }}
      originWhitelist={['*']}
      javaScriptEnabled={Boolean(uri)}
      nestedScrollEnabled
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={staysInside}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data), answer))}
    />
  );
}
