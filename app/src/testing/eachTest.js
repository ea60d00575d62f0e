import { format } from 'node:util';

const complaints = [];

beforeEach(() => {
  // These tests meet a real server, which answers and pushes when it will, as it does on a phone. This is React's
  // switch for that. Testing Library still wraps each render and event in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockImplementation((...parts) => complaints.push(format(...parts)));
});

// React logs what would be a red box on a phone, such as text outside a Text or a missing key.
afterEach(() => expect(complaints.splice(0)).toEqual([]));
