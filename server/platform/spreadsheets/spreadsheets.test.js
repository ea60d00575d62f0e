import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { Refusal } from '../errors.js';
import { parseTable } from './parse-table.js';
import { readTable, valuesOf } from './read.js';
import { sendSpreadsheet } from './write.js';

const SEEDED = { seed: 2027, numRuns: 100 };
const columns = { name: ['name'], phone: ['phone', 'phone number'] };
const PEOPLE = [
  { name: 'Zoé Lefèvre', phone: '2025550164' },
  { name: 'Bo Lane', phone: '2025550165' },
];
const CLEAN = 'Name,Phone\nZoé Lefèvre,2025550164\nBo Lane,2025550165\n';

const parse = (file, maxRows = 100) => parseTable(Buffer.from(file), { columns, maxRows });
const recordsOf = ({ rows, mapping }) => rows.map((row) => valuesOf(row, mapping));

function written(format, rows) {
  const reply = { type: () => reply, header: () => reply, send: buffer };
  const sheetColumns = Object.keys(columns).map((key) => ({ heading: key, key }));
  return sendSpreadsheet(reply, { name: 'people', format, columns: sheetColumns, rows });
}

const SAVED_AS = {
  'UTF-8 with no mark': CLEAN,
  'Windows-1252 with semicolons': iconv.encode(CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n'), 'windows-1252'),
  'UTF-16 with tabs': iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16'),
  'a title, with a comma, above the headings': `Leads, spring fair\n\n${CLEAN.replaceAll(',', ';')}`,
  'empty rows and old Mac line ends': CLEAN.replaceAll('\n', '\r,\r\r'),
  'other headings': CLEAN.replace('Name,Phone', ' NAME *,Phone_Number (mobile)'),
  'two files pasted together': CLEAN.replace('Bo', 'Name,Phone\nBo'),
  'a workbook with a cover sheet and numbers for phones': await writeExcelFile([
    { sheet: 'Read me', data: [['Fill in the next sheet']] },
    {
      sheet: 'Leads',
      data: [['Fair'], [], ['Name', 'Phone'], ...PEOPLE.map(({ name, phone }) => [name, Number(phone)])],
    },
  ]).toBuffer(),
};

for (const [form, file] of Object.entries(SAVED_AS)) {
  test(`${form} gives the same rows as a clean file`, async () =>
    assert.deepEqual(recordsOf(await parse(file)), PEOPLE));
}

test('a row keeps its number in the file, and one that runs past the headings is marked', async () => {
  const { rows } = await parse('Fair\n\nName,Phone\nLane, Bo,2025550165');
  assert.deepEqual([rows[0].number, rows[0].isRagged], [4, true]);
});

test('a file that cannot be read gets its cause, also from the reading thread', async () => {
  await assert.rejects(readTable(Buffer.from('Name,Phone\nAl,1\n"Bo,2\nCy,3'), { columns }), {
    status: 400,
    message: /Row 3/,
  });
  await assert.rejects(parse(' \n'), /empty/);
  await assert.rejects(parse('Name,Phone'), /no rows/);
  await assert.rejects(parse('%PDF-1.7\n1,2'), /not a CSV or XLSX/);
  await assert.rejects(parse(Buffer.from('d0cf11e0a1b11ae1', 'hex')), /old or password-protected/);
});

test('too many rows, too much unpacked or too vast a grid is refused with 413', async () => {
  assert.equal((await parse(CLEAN, 2)).rows.length, 2);
  await assert.rejects(parse(CLEAN, 1), { status: 413, message: /more than 1 rows/ });

  const parts = unzipSync(await written('xlsx', PEOPLE));
  const sheet = 'xl/worksheets/sheet1.xml';
  const vast = strFromU8(parts[sheet]).replace('r="B3"', 'r="XFD1000000"');
  await assert.rejects(parse(zipSync({ ...parts, [sheet]: strToU8(vast) })), { status: 413, message: /far outside/ });

  const swollen = Buffer.from(zipSync(parts, { level: 0 }));
  const SIZE_IN_DIRECTORY = 24;
  swollen.writeUInt32LE(2 ** 31, swollen.lastIndexOf('PK\x01\x02') + SIZE_IN_DIRECTORY);
  await assert.rejects(parse(swollen), { status: 413, message: /unpacks/ });
});

test('an export shows formulas and phones as text', async () => {
  const rows = [
    { name: '=2+3', phone: '+447700900123' },
    { name: '@SUM(1,1)', phone: '07700900123' },
  ];
  assert.match(String(await written('csv', rows)), /'=2\+3,'\+447700900123\r\n"'@SUM\(1,1\)",'07700900123/);
  assert.doesNotMatch(strFromU8(unzipSync(await written('xlsx', rows))['xl/worksheets/sheet1.xml']), /<[fv]>/);
});

for (const format of ['csv', 'xlsx']) {
  test(`${format} reads back as it was written`, async () => {
    const unit = fc.constantFrom(...'aé王0 \n,;"\'=+-@<&', '_x0041_');
    const cell = fc.string({ unit, minLength: 1 }).map((text) => text.trim() || 'Lane, Bo "BJ"');
    const rows = fc.array(fc.record({ name: cell, phone: cell }, { noNullPrototype: true }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(rows, async (given) =>
        assert.deepEqual(recordsOf(await parse(await written(format, given))), given),
      ),
      SEEDED,
    );
  });

  test(`a damaged ${format} file gives rows or a refusal, never an error`, async () => {
    const sound = await written(format, PEOPLE);
    const whole = format === 'xlsx' ? Buffer.from(zipSync(unzipSync(sound), { level: 0 })) : sound;
    const property = fc.asyncProperty(fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255))), async (edits) => {
      const damaged = Buffer.from(whole);
      for (const [at, byte] of edits) damaged[at] = byte;
      return parse(damaged).then(
        ({ rows }) => rows.length > 0,
        (error) => error instanceof Refusal,
      );
    });
    await fc.assert(property, SEEDED);
  });
}
