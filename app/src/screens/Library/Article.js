import { colors, space } from '../../constants/theme';
import { WebPage } from './WebPage';

const STYLE = `
  body { max-width: 680px; margin: 0 auto; padding: 0 ${space.lg}px ${space.lg}px; font: 16px/1.55 system-ui, sans-serif;
    color: ${colors.text}; background: ${colors.card}; overflow-wrap: anywhere; }
  h2, h3 { font-size: 18px; }
  a { color: ${colors.accent}; }
  blockquote { margin-left: 0; padding-left: ${space.md}px; border-left: 3px solid ${colors.ornament}; color: ${colors.muted}; }`;

/** `body` is HTML that the server has sanitised. */
export function Article({ title, body }) {
  const html = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLE}</style>${body}`;
  return <WebPage html={html} label={title} />;
}
