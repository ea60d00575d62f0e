/** People type `example.com`, which a browser would look for on this server. */
const withScheme = (href) => (/^[a-z]+:/i.test(href) ? href : `https://${href.replace(/^\/+/, '')}`);

const ARTICLE = {
  allowedTags: ['p', 'br', 'h2', 'h3', 'strong', 'em', 'u', 'ul', 'ol', 'li', 'blockquote', 'a'],
  allowedAttributes: { a: ['href', 'target', 'rel'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  nestingLimit: 20,
  transformTags: {
    // The page's own title is its one top heading.
    h1: 'h2',
    b: 'strong',
    i: 'em',
    a: (tagName, { href }) => ({
      tagName,
      attribs: href ? { href: withScheme(href.trim()), target: '_blank', rel: 'noopener noreferrer' } : {},
    }),
  },
};

/** Keeps what the editor can make and nothing else, so the result is safe to put in a page. */
export async function sanitiseArticle(html) {
  // Loaded on first use, since most processes never need it.
  const { default: sanitizeHtml } = await import('sanitize-html');
  return sanitizeHtml(html, ARTICLE);
}

/** The words of a sanitised article, for search. */
export const wordsOf = (html) =>
  html
    .replace(/<\/?(strong|em|u|a)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(lt|gt|amp);/g, (_entity, name) => ({ lt: '<', gt: '>', amp: '&' })[name]);
