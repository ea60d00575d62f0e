import { useEffect, useEffectEvent, useRef } from 'react';

const FILL = { flex: 1, width: '100%', border: 0 };
const ONLY_LINKS = 'allow-popups allow-popups-to-escape-sandbox';

export function WebPage({ uri, html, label, onMessage }) {
  const frame = useRef(null);
  const hear = useEffectEvent(({ source, origin, data }) => {
    if (source !== frame.current.contentWindow) return;
    onMessage?.(JSON.parse(data), (message) => source.postMessage(JSON.stringify(message), origin));
  });
  useEffect(() => {
    const listener = (event) => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe ref={frame} title={label} style={FILL} src={uri} srcDoc={html} sandbox={uri ? undefined : ONLY_LINKS} />
  );
}
