import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { decodeXml, readAdf } from './adf.js';
import { readEmail } from './email.js';
import { readEnquiry } from './enquiry.js';
import { readGoogleLead } from './google-ads.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const CONTACT = '<name part="full">Zoé Lefèvre</name><phone>(202) 555-0143</phone>';
const adf = ({ before = '', contact = CONTACT, after = '' } = {}) =>
  `<adf><prospect>${before}<customer><contact>${contact}</contact>${after}</customer></prospect></adf>`;
const fieldsOf = (xml) => readAdf(xml)[0].fields;
const read = (fields) => readEnquiry({ fields }, 'US');

test("only the customer's contact is the customer's", () => {
  const others = `<vendor><contact><name>Lakeside Motors</name><phone>202-555-0100</phone></contact></vendor>
    <provider><name>Car Finder</name><service>Spring ads</service><email>desk@finder.example</email></provider>`;
  const { name, phone, email, campaign, provider } = fieldsOf(adf({ before: others }));
  assert.deepEqual(
    [name, phone, email, campaign, provider],
    ['Zoé Lefèvre', '(202) 555-0143', undefined, 'Spring ads', 'Car Finder'],
  );
});

test('a name comes whole or in parts, and a co-buyer is not mixed in', () => {
  const parts =
    '<name part="last">Lane</name><name part="middle"/><name part="first">Bo</name><email>bo@example.com</email>';
  assert.equal(fieldsOf(adf({ contact: parts })).name, 'Bo Lane');
  const { name, phone } = fieldsOf(adf({ after: `<contact primarycontact="1">${parts}</contact>` }));
  assert.deepEqual([name, phone], ['Bo Lane', undefined]);
});

test('the preferred phone comes first, then a mobile, and a fax or pager never', () => {
  const contact = `<phone type="fax" preferredcontact="1">1</phone><phone>2</phone><phone type="Cell">3</phone>
    <phone type="pager">4</phone><phone type="voice" preferredcontact="1">5</phone>`;
  const { phone, otherPhones } = fieldsOf(adf({ contact }));
  assert.deepEqual([phone, ...otherPhones], ['5', '3', '2']);
});

test('a trade-in is not the wanted model, and earns its tag', () => {
  const before = `<vehicle interest="sell"><id source="stock">9</id><model>Old Van</model></vehicle>
    <vehicle><year>2027</year><model>Aster</model><finance><amount type="monthly">400</amount><amount type="total">$35,000</amount></finance></vehicle>`;
  const { model, budget, tags, externalId } = fieldsOf(adf({ before }));
  assert.deepEqual([model, budget, tags, externalId], ['Aster', 35_000, ['trade-in'], undefined]);
});

test("the vehicle's comments are the notes only where the customer has none", () => {
  const before = '<vehicle><comments>In blue?</comments></vehicle>';
  assert.equal(fieldsOf(adf({ before })).notes, 'In blue?');
  assert.equal(fieldsOf(adf({ before, after: '<comments>Call me</comments>' })).notes, 'Call me');
});

const FLAWS = {
  'instructions out of order': (xml) => `<!-- <prospect> -->\n<?ADF VERSION "1.0"?><?XML VERSION “1.0”?>${xml}`,
  'curly quotes': (xml) => xml.replace('"Car Finder"', '”Car Finder”'),
  'missing quotes': (xml) => xml.replace('"full"', 'full'),
  'an unclosed quote': (xml) => xml.replace('"full"', '"full'),
  'a wrong closing tag': (xml) => xml.replace('</name>', '</nom>').replace('</model>', '</name>'),
  'an unclosed vehicle': (xml) => xml.replace('</vehicle>', ''),
  'upper case': (xml) => xml.replace(/<\/?\w+/g, (tag) => tag.toUpperCase()),
  'namespace prefixes': (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1adf:'),
  'HTML entities': (xml) => xml.replace('é', '&eacute;').replace('è', '&#232;'),
  'a bare ampersand and angle bracket': (xml) => xml.replace('&amp;', '&').replace('&lt;', '<'),
  CDATA: (xml) => xml.replace('R&amp;D &lt;30k', '<![CDATA[R&D <30k]]>'),
  'no end': (xml) => xml.replace('</comments></customer></prospect></adf>', ''),
};

for (const [flaw, spoil] of Object.entries(FLAWS)) {
  test(`ADF with ${flaw} reads as the well-formed document does`, () => {
    const before = '<id source="Car Finder">77</id><vehicle><model>Aster</model></vehicle>';
    const xml = adf({ before, after: '<comments>R&amp;D &lt;30k</comments>' });
    assert.deepEqual([fieldsOf(xml).externalId, fieldsOf(xml).notes], ['Car Finder:77', 'R&D <30k']);
    assert.deepEqual(fieldsOf(spoil(xml)), fieldsOf(xml));
  });
}

test('an unreadable date never costs the lead', () => {
  const dated = (date) => fieldsOf(adf({ before: `<requestdate>${date}</requestdate>` }));
  for (const date of ['2027-01-05 10:00:00 -0600', '20270105T100000-0600'])
    assert.equal(dated(date).requestedAt, '2027-01-05T16:00:00.000Z');
  assert.equal(dated('last Tuesday').name, 'Zoé Lefèvre');
});

test('entities that a document declares are not expanded', () => {
  const declared = '<!DOCTYPE adf [<!ENTITY a "many"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "notes.txt">]>';
  assert.equal(fieldsOf(declared + adf({ after: '<comments>&b; &c;</comments>' })).notes, '&b; &c;');
});

test('a prospect nested too deep is refused alone, and too many prospects at once', () => {
  const [deep, sound] = readAdf(adf({ before: '<a>'.repeat(1000) }) + adf());
  assert.match(deep.problem, /nested/);
  assert.equal(sound.fields.name, 'Zoé Lefèvre');
  assert.throws(() => readAdf('<prospect/>'.repeat(5001)), { status: 413 });
});

test('ADF is read in the encoding that it really has', () => {
  const declared = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>${adf()}`;
  for (const [claim, encoding] of [
    ['UTF-8', 'windows-1252'],
    ['UTF-16', 'utf8'],
    ['UTF-16', 'utf16'],
    ['ISO-8859-1', 'latin1'],
  ]) {
    assert.equal(fieldsOf(decodeXml(iconv.encode(declared(claim), encoding))).name, 'Zoé Lefèvre');
  }
});

const message = (type, body, encoding = '8bit') =>
  `Content-Type: ${type}\r\nContent-Transfer-Encoding: ${encoding}\r\n\r\n${body}\r\n`;
const multipart = (...parts) =>
  message('multipart/mixed; boundary=edge', `${parts.map((part) => `--edge\r\n${part}`).join('')}--edge--`);
const MESSAGES = {
  'the whole body': message('text/plain; charset=utf-8', adf()),
  'Latin-1, quoted-printable': message(
    'text/plain; charset=iso-8859-1',
    adf().replaceAll('=', '=3D').replace('é', '=E9').replace('è', '=E8=\r\n'),
    'quoted-printable',
  ),
  'a forward with a footer': message(
    'text/plain',
    `FYI <sam@example.com>\n> ${adf().replaceAll('><', '>\n> <')}\n-- \nCall 202-555-0100`,
  ),
  'an attachment as well as the body': multipart(
    message('text/plain', adf()),
    message('application/xml', iconv.encode(adf(), 'utf16').toString('base64'), 'base64'),
  ),
  'escaped HTML': message('text/html', `<div>${adf().replaceAll('<', '&lt;').replaceAll('>', '&gt;<br>')}</div>`),
  'an attached message': multipart(
    message('text/plain', 'See attached'),
    message('message/rfc822', message('text/xml', adf())),
  ),
};

test('a Windows-1252 email keeps its curly quotes', async () => {
  const raw = message('text/plain; charset=windows-1252', adf().replace('Lefèvre', 'O’Šimek'));
  const [{ fields }] = await readEmail(iconv.encode(raw, 'cp1252'));
  assert.equal(fields.name, 'Zoé O’Šimek');
});

for (const [shape, raw] of Object.entries(MESSAGES)) {
  test(`an email gives its lead once from ${shape}`, async () => {
    const submissions = await readEmail(Buffer.from(`From: leads@finder.example\r\n${raw}`));
    assert.deepEqual(
      submissions.map(({ fields }) => [fields.name, fields.phone]),
      [['Zoé Lefèvre', '(202) 555-0143']],
    );
  });
}

test("Google's 64-bit ids stay whole, other answers become notes, and the key is not kept", () => {
  const submission =
    readGoogleLead(`{"lead_id":"g1","google_key":"secret","campaign_id":9223372036854775807,"user_column_data":[
    {"column_id":"FIRST_NAME","string_value":"Bo"},{"column_id":"LAST_NAME","string_value":"Lane"},
    {"column_id":"PURCHASE_TIMELINE","column_name":"When?","string_value":"Soon"}]}`);
  const { name, campaign, notes } = submission.fields;
  assert.deepEqual([name, campaign, notes], ['Bo Lane', '9223372036854775807', 'When?: Soon']);
  assert.doesNotMatch(JSON.stringify(submission), /secret/);
});

test('a flaw in an optional field is a warning, and staff read the value in the notes', () => {
  const { enquiry, warnings } = read({ phone: 2025550143, email: 'none', budget: '30-40k' });
  assert.deepEqual([enquiry.phone, enquiry.email, enquiry.budget], ['+12025550143', null, null]);
  assert.equal(enquiry.notes, 'email as sent: none\nbudget as sent: 30-40k');
  assert.equal(warnings.length, 2);
});

test('what cannot make a lead is refused with the field and the cause', () => {
  assert.match(read({ phone: '000-000-0000' }).reason, /000-000-0000.*needs a usable phone number or an email/);
  assert.match(read({ phone: '2.02556E+09', email: 'bo@example.com' }).reason, /phone: .*scientific/);
  assert.match(read({ phone: '2025550143', consent: 'perhaps' }).reason, /^consent/);
  assert.match(read({ phone: '2025550143', name: { first: 'Bo' } }).reason, /^name/);
});

test('any JSON value gives an enquiry or a reason', () => {
  const keys = 'externalId name phone otherPhones email budget notes tags consent'.split(' ');
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant('202-555-0143'));
  const lead = fc.oneof(fc.jsonValue(), fc.dictionary(fc.constantFrom(...keys), value));
  fc.assert(
    fc.property(lead, (fields) => Boolean(read(fields).enquiry) !== Boolean(read(fields).reason)),
    SEEDED,
  );
});

test('damaged ADF and email give submissions, never an error', async () => {
  const scraps = fc.constantFrom(
    ...'< > & " \' ” <!-- <![CDATA[ </prospect> <prospect> <customer> </ &#x110000; \0 \r\n--edge\r\n'.split(' '),
  );
  const edits = fc.array(fc.tuple(fc.nat(600), fc.nat(20), fc.oneof(scraps, fc.string({ unit: 'binary' }))), {
    maxLength: 8,
  });
  const damage = (text, changes) =>
    changes.reduce((result, [at, cut, put]) => result.slice(0, at) + put + result.slice(at + cut), text);
  const property = fc.asyncProperty(fc.constantFrom(...Object.values(MESSAGES)), edits, async (raw, changes) => {
    const submissions = [...readAdf(damage(adf(), changes)), ...(await readEmail(Buffer.from(damage(raw, changes))))];
    return (
      submissions.length > 0 &&
      submissions.map((submission) => readEnquiry(submission, 'US')).every(({ enquiry, reason }) => enquiry || reason)
    );
  });
  await fc.assert(property, SEEDED);
});

test('long runs of unfinished markup are refused or read, and never hang', async () => {
  for (const scrap of ['<', '<a ', '<!--', '<![CDATA[', '&', '&a', '<a b=‘', '> ', ' ', '</a>']) {
    const run = scrap.repeat(400_000 / scrap.length);
    const [{ fields, problem }] = readAdf(adf({ after: `<comments>${run}</comments>` }));
    assert.match(problem ?? fields.name, /[<&]/.test(scrap) ? /10,000 tags/ : /Zoé/);
    assert.equal((await readEmail(Buffer.from(message('text/plain', run)))).length, 1);
  }
});
