// The tour for tests that run in another process. It ends when they disconnect.
import { openTour } from './tour.js';

const { url, stops, close } = await openTour();
const sessionOf = async (user) => ({ server: url, token: user.token, profile: await user.get('/auth/me') });
process.send(
  await Promise.all(stops.map(async ({ user, addresses }) => ({ session: await sessionOf(user), addresses }))),
);
process.once('disconnect', () => close().then(() => process.exit()));
