/* global Quill, window */

// Runs in the app's WebView, or on the web its iframe. It says `ready`, is sent `{ html, label }`, and reports each change.
const phone = window.ReactNativeWebView;
const tellApp = (message) =>
  phone
    ? phone.postMessage(JSON.stringify(message))
    : window.parent.postMessage(JSON.stringify(message), window.origin);

const quill = new Quill('#editor', {
  theme: 'snow',
  bounds: '#editor',
  formats: ['header', 'bold', 'italic', 'underline', 'list', 'blockquote', 'link'],
  modules: {
    toolbar: [{ header: 2 }, 'bold', 'italic', { list: 'bullet' }, { list: 'ordered' }, 'blockquote', 'link'],
    // Tab moves on to the next field, as it does everywhere else in the form.
    keyboard: { bindings: { tab: { key: 'Tab', handler: () => true } } },
  },
});

// Quill writes every space as a non-breaking one, which would stop lines from wrapping.
const htmlOfEditor = () => (quill.getText().trim() ? quill.getSemanticHTML().replaceAll('&nbsp;', ' ') : '');

function start({ data, origin }) {
  if (!phone && origin !== window.origin) return;
  const { html, label } = JSON.parse(data);
  // Browser extensions post messages too, and taking one for the app's would empty the editor.
  if (html === undefined) return;
  quill.root.ariaLabel = label;
  quill.setContents(quill.clipboard.convert({ html }), 'silent');
  quill.history.clear();
  quill.enable();
}

Object.assign(quill.root, { role: 'textbox', ariaMultiLine: 'true', ariaLabel: window.document.title });
quill.disable();
quill.on('text-change', () => tellApp({ type: 'changed', html: htmlOfEditor() }));
// Android sends the app's messages to the document, and only capturing hears those on the window.
window.addEventListener('message', start, true);
tellApp({ type: 'ready' });
