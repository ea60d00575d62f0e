import { after } from '../../../domain/calendar.js';
import { clock } from '../../platform/clock.js';
import { lockName, transact } from '../../platform/database/transaction.js';
import { Refusal } from '../../platform/errors.js';
import { findCoupon } from './coupon-rows.js';

export const GUESSES_AT_ONCE = 20;
export const FORGIVEN_AFTER_MS = 30_000;

/** When the user's unknown codes will all have been forgiven. While they have too many, answers 429. */
async function forgivenAtOrRefuse(tx, userId) {
  const now = clock.now();
  const guesses = await tx.selectFrom('couponGuesses').selectAll().where('userId', '=', userId).executeTakeFirst();
  if (!guesses || guesses.forgivenAt < now) return now;
  const retryAt = after(guesses.forgivenAt, -(GUESSES_AT_ONCE - 1) * FORGIVEN_AFTER_MS);
  if (retryAt > now) throw new Refusal(429, 'too_many_guesses', 'Too many unknown codes', { retryAt });
  return guesses.forgivenAt;
}

/**
 * The one way from a code that a user gives to its coupon. Only unknown codes count against the user, but one who must
 * wait is refused known codes too, or the refusal would tell which guesses were wrong.
 */
export async function couponForCode(db, caller, code) {
  const coupon = await transact(db, async (tx) => {
    // Guesses sent together are judged one at a time.
    await lockName(tx, `coupon guesses ${caller.id}`);
    const forgivenAt = after(await forgivenAtOrRefuse(tx, caller.id), FORGIVEN_AFTER_MS);
    const known = await findCoupon(tx, code);
    if (known) return known;
    await tx
      .insertInto('couponGuesses')
      .values({ userId: caller.id, forgivenAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ forgivenAt }))
      .execute();
  });
  if (!coupon) throw new Refusal(404, 'unknown_code', 'Unknown code');
  return coupon;
}
