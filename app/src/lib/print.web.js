/** On the web expo-print prints the app itself, so the page goes into a frame of its own. */
export async function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, ariaHidden: 'true', tabIndex: -1 });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}
