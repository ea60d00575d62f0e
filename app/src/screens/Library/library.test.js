import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { addUser, adminToken, ask, openApp } from '../../testing/world';

const mockSentToPage = jest.fn();

// A stand-in that only carries messages. The browser tests run the editor itself.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockSentToPage }));
    return <View {...props} />;
  }
  return { WebView };
});

async function openLibrary(session) {
  await openApp(session);
  fireEvent.press(await screen.findByText('Menu'));
  fireEvent.press(await screen.findByText('Library'));
  await screen.findByLabelText('Search the library');
}

test('what the editor page reports is saved as the article', async () => {
  await openLibrary({ token: adminToken, ...(await ask(adminToken, 'GET', '/auth/me')) });
  fireEvent.press(screen.getAllByText('Add').at(-1));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Written on a phone');
  const pageSays = (message) =>
    fireEvent(screen.getByLabelText('Article editor'), 'message', { nativeEvent: { data: JSON.stringify(message) } });
  pageSays({ type: 'ready' });
  expect(JSON.parse(mockSentToPage.mock.lastCall[0])).toEqual({ html: '', label: 'Text' });
  pageSays({ type: 'changed', html: '<p>Grip</p>' });
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Saved to the library');
  const { items } = await ask(adminToken, 'GET', '/content-items?q=phone+grip');
  expect(items[0].title).toBe('Written on a phone');
});

test('an article runs no script, and its links open outside the app', async () => {
  const session = await addUser('consultant');
  const title = `For ${session.user.id}`;
  await ask(adminToken, 'POST', '/content-items', { kind: 'article', title, body: '<p>Hello</p>' });
  await openLibrary(session);
  fireEvent.press(await screen.findByText(title));

  const { props } = await screen.findByLabelText(title);
  expect(props.source.html).toContain('<p>Hello</p>');
  expect(props.javaScriptEnabled).toBe(false);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  expect(openURL).toHaveBeenCalledWith('https://example.com/');
});
