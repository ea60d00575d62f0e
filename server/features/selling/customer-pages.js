import { z } from 'zod';
import { formatMoney } from '../../../domain/money.js';
import { formatPhone } from '../../../domain/phone.js';
import { isOfferable } from '../../../domain/quote.js';
import { surveySchema } from '../../../domain/schemas/selling.js';
import { SURVEY_QUESTIONS, SURVEY_SCORES } from '../../../domain/test-drive.js';
import { clock } from '../../platform/clock.js';
import { transact } from '../../platform/database/transaction.js';
import { found } from '../../platform/errors.js';
import { sendNotice, sendPage } from '../../platform/http/public-pages.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { loadNetwork } from '../accounts/network.js';
import { readFile } from '../files/files.js';
import { findCustomerLink } from './customer-links.js';
import { findQuote } from './quote-queries.js';
import { findTestDrive } from './test-drive-queries.js';
import { rateTestDrive } from './test-drives.js';

const PAGES = 'features/selling/pages';
const CUSTOMER = { kind: 'customer', id: null };

async function writingFor(db, storeId) {
  const { settings, timeZoneOf } = await loadNetwork(db);
  const locale = `en-${settings.country}`;
  return {
    money: (amount) => formatMoney(amount, settings.currency, locale),
    phone: (e164) => formatPhone(e164, settings.country),
    time: (time, style) => time.toLocaleString(locale, { ...style, timeZone: timeZoneOf(storeId) }),
  };
}

/** Runs `respond(link)` if the link is known and has not expired. */
async function withLink(db, kind, token, reply, respond) {
  const link = await findCustomerLink(db, kind, token);
  if (!link)
    return sendNotice(
      reply.code(404),
      'This link does not work',
      'Check that it is complete, or ask the store for a new one.',
    );
  if (link.expiresAt <= clock.now())
    return sendNotice(reply.code(410), 'This link has expired', 'Ask the store for a new one.');
  return respond(link);
}

/** The number that a member of staff gives out on their business card. */
async function cardPhoneOf(db, userId) {
  const card = await db
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select('cards.phone')
    .where((eb) => eb.and({ userId, active: true }))
    .executeTakeFirst();
  return card?.phone;
}

function showQuote(db, { params }, reply) {
  return withLink(db, 'quote', params.token, reply, async ({ refId, expiresAt }) => {
    const quote = await findQuote(db, refId);
    if (!isOfferable(quote))
      return sendNotice(reply.code(409), 'This quote is being revised', `Ask ${quote.storeName} for the latest.`);
    return sendPage(reply, `${PAGES}/quote`, {
      title: `Your quote from ${quote.storeName}`,
      quote,
      expiresAt,
      ownerPhone: await cardPhoneOf(db, quote.ownerId),
      ...(await writingFor(db, quote.storeId)),
    });
  });
}

/** The signed agreement as one page that needs nothing else, for printing. */
export async function sendAgreement(db, reply, drive) {
  const agreement = found(drive.agreement, 'agreement');
  const signature = (await readFile(db, drive.signatureId)).bytes.toString('base64');
  const data = { title: `Test ${drive.kind} agreement`, drive, agreement, signature };
  return sendPage(reply, `${PAGES}/agreement`, { ...data, ...(await writingFor(db, drive.storeId)) });
}

const sendUsedLink = (reply) => sendNotice(reply.code(410), 'Already answered', 'We have your answers. Thank you.');

function sendSurveyForm(reply, drive, answers = []) {
  const title = `How was your test ${drive.kind}?`;
  return sendPage(reply, `${PAGES}/survey`, {
    title,
    drive,
    answers,
    questions: SURVEY_QUESTIONS,
    scores: SURVEY_SCORES,
  });
}

/** Runs `respond(drive)` if the link leads to a survey that is still unanswered. */
function withOpenSurvey(db, token, reply, respond) {
  return withLink(db, 'survey', token, reply, async ({ refId }) => {
    const drive = await findTestDrive(db, refId);
    return drive.status === 'signed' ? respond(drive) : sendUsedLink(reply);
  });
}

function answerSurvey({ db }, { params, body }, reply) {
  return withOpenSurvey(db, params.token, reply, async (drive) => {
    const satisfaction = SURVEY_QUESTIONS.map((_question, index) => Number(body?.[`q${index}`]));
    if (!surveySchema.safeParse({ satisfaction }).success) return sendSurveyForm(reply.code(400), drive, satisfaction);
    try {
      await transact(db, (tx) => rateTestDrive(tx, CUSTOMER, drive.id, { satisfaction }));
    } catch (error) {
      if (error.code === 'illegal_move') return sendUsedLink(reply);
      throw error;
    }
    return sendNotice(reply, 'Thank you', `Your answers have gone to ${drive.storeName}.`);
  });
}

const byLink = (kind) => ({ url: `/shared/${kind}/:token`, params: z.object({ token: z.string() }), access: PUBLIC });

export const customerRoutes = [
  { method: 'GET', ...byLink('quote'), summary: 'The page of a shared quote', read: showQuote },
  {
    method: 'GET',
    ...byLink('survey'),
    summary: 'The survey after a test drive',
    read: (db, { params }, reply) => withOpenSurvey(db, params.token, reply, (drive) => sendSurveyForm(reply, drive)),
  },
  { method: 'POST', ...byLink('survey'), summary: 'Answer the survey, once', handle: answerSurvey },
];
