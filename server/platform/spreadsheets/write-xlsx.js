import { strToU8, Zip, ZipDeflate } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const relations = (...targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, target]) => `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${TYPES}.sheet.main+xml"/><Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}.worksheet+xml"/><Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/></Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  // Cell styles: 0 plain, 1 bold. Columns take 2, text, so that a phone typed into a template stays whole.
  'xl/styles.xml': `<styleSheet ${MAIN}><fonts><font/><font><b/></font></fonts><fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/><xf fontId="1" applyFont="1"/><xf numFmtId="49" applyNumberFormat="1"/></cellXfs></styleSheet>`,
};

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const escape = (text) =>
  text
    .replace(/[^\P{Cc}\t\n]|[\ufffe\uffff]/gu, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, (mark) => ESCAPES[mark]);

const lettersOf = (index) =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function rowXml(cells, number) {
  const xml = cells.map((cell, index) => {
    const start = `<c r="${lettersOf(index)}${number}" s="${number === 1 ? 1 : 0}"`;
    if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
    return cell && `${start} t="inlineStr"><is><t xml:space="preserve">${escape(cell)}</t></is></c>`;
  });
  return `<row r="${number}">${xml.join('')}</row>`;
}

/** A one-sheet workbook, from batches of rows whose first is the headings. The XLSX libraries hold all rows in memory. */
export async function* workbookOf(batches, columnCount) {
  const packed = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  function open(name) {
    const part = new ZipDeflate(name, { level: 3 });
    zip.add(part);
    return (xml, isLast = false) => part.push(strToU8(xml), isLast);
  }

  for (const [name, xml] of Object.entries(FIXED_PARTS)) open(name)(PROLOG + xml, true);
  const write = open('xl/worksheets/sheet1.xml');
  write(
    `${PROLOG}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView></sheetViews>`,
  );
  write(`<cols><col min="1" max="${columnCount}" width="20" customWidth="1" style="2"/></cols><sheetData>`);
  let number = 0;
  for await (const rows of batches) {
    write(rows.map((cells) => rowXml(cells, (number += 1))).join(''));
    yield* packed.splice(0);
  }
  write('</sheetData></worksheet>', true);
  zip.end();
  yield* packed;
}
