import { z } from 'zod';
import { CALL_RESULTS } from '../lifecycle.js';
import { id, money, number, oneOf, optionalText } from './fields.js';

const SECONDS_IN_A_DAY = 86_400;
const yesOrNo = z.boolean('Give true or false').nullish();

export const ROBOT_RESULTS = [...CALL_RESULTS, 'failed'];

/** What a provider posts to its `callbackUrl`. `answered` is for work number calls, and `delivered` for SMS. */
export const providerReportSchema = z.object({
  callId: id,
  result: oneOf([...ROBOT_RESULTS, 'answered', 'delivered']),
  transcriptSummary: optionalText(10_000),
  durationSec: number(0, SECONDS_IN_A_DAY).overwrite(Math.ceil).nullish(),
  model: optionalText(200),
  budget: money.nullish(),
  storeContacted: yesOrNo,
  doNotCall: yesOrNo,
});

export const manualCallSchema = z.object({
  leadId: id,
  result: oneOf(CALL_RESULTS),
  note: optionalText(2000),
  storeContacted: yesOrNo,
  doNotCall: yesOrNo,
});
