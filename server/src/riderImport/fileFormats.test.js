import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { buildWorkbook, buildWorkbookFromXml } from '../../test/workbooks.js';
import { readRiderFile } from './readRiderFile.js';

const HEADERS = ['Student Name', 'Wheelchair', 'Address', 'ZIP', 'Latitude', 'Longitude'];
const ZOE_CELLS = ['Zoë O’Neil', 'Yes', '14 Alder St, Boston', '02132', 42.295, -71.15];
const JOSE_CELLS = ['José Núñez', 'No', '21 Birch Ave', '02131', 42.2975, -71.1465];
const TABLE = [HEADERS, ZOE_CELLS, JOSE_CELLS];
const CSV = Papa.unparse(TABLE);
const TSV = Papa.unparse(TABLE, { delimiter: '\t' });
const SEMICOLON_CSV = Papa.unparse(TABLE, { delimiter: ';' }).replaceAll('.', ',');

const EXPECTED_RIDERS = [
  {
    name: 'Zoë O’Neil',
    usesWheelchair: true,
    defaultPickup: { label: '', address: '14 Alder St, Boston, 02132', lat: 42.295, lng: -71.15 },
  },
  {
    name: 'José Núñez',
    usesWheelchair: false,
    defaultPickup: { label: '', address: '21 Birch Ave, 02131', lat: 42.2975, lng: -71.1465 },
  },
];

function readContent(content, columnMapping) {
  return readRiderFile({
    bytes: Buffer.from(content),
    columnMapping,
    timeZone: 'America/New_York',
  });
}

function buildNameTable(rowCount) {
  return [['Name'], ...Array(rowCount).fill(['Maya'])];
}

const CONTENT_BY_VARIANT = {
  commas: CSV,
  tabs: TSV,
  'semicolons and decimal commas': SEMICOLON_CSV,
  'a byte order mark': `\ufeff${CSV}`,
  'UTF-16LE': Buffer.from(`\ufeff${TSV}`, 'utf16le'),
  'UTF-16BE': Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16(),
  'Windows-1252': Buffer.from(CSV.replace('’', '\x92'), 'latin1'),
  'a title above the header': `Riders, spring, 2027\nSchool:;Lincoln\n\n${SEMICOLON_CSV}`,
  'empty rows': `\n${CSV.replaceAll('\r\n', '\n\n,,,,,\n')}\n\n`,
  'headers in another case': Papa.unparse([
    HEADERS.map((header) => header.toUpperCase()),
    ZOE_CELLS,
    JOSE_CELLS,
  ]),
  'a repeated header': Papa.unparse([HEADERS, ZOE_CELLS, HEADERS, JOSE_CELLS]),
  'decomposed accents': CSV.normalize('NFD'),
  'the .xlsx format': buildWorkbook([['Riders'], [], ...TABLE]),
  'ZIP codes stored as numbers': buildWorkbook([
    HEADERS,
    ZOE_CELLS.with(3, 2132),
    JOSE_CELLS.with(3, 2131),
  ]),
  'boolean cells': buildWorkbook([HEADERS, ZOE_CELLS.with(1, true), JOSE_CELLS.with(1, false)]),
};

for (const [variant, content] of Object.entries(CONTENT_BY_VARIANT)) {
  test(`reads the same riders from a file with ${variant}`, async () => {
    const { rows, rowErrors } = await readContent(content);

    assert.deepEqual(rowErrors, []);
    assert.deepEqual(
      rows.map(({ values: { name, usesWheelchair, defaultPickup } }) => ({
        name,
        usesWheelchair,
        defaultPickup,
      })),
      EXPECTED_RIDERS,
    );
  });
}

const REFUSALS = [
  ['an empty file', () => '', 400, /no riders/],
  ['a file with only a header', () => 'Name,Address\n', 400, /no riders/],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /old Excel file/],
  ['an image', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 400, /not a CSV/],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 400, /not a CSV/],
  ['an archive of other files', () => zipSync({ 'a.txt': Buffer.from('a') }), 400, /not an Excel/],
  ['a truncated .xlsx', () => buildWorkbook(TABLE).subarray(0, 300), 400, /damaged/],
  ['an unclosed quote', () => 'Name,Needs\nMaya,\nOmar,"Ramp\nElla,', 400, /^Row 3 .* not closed/],
  ['a CSV of 50,001 rows', () => Papa.unparse(buildNameTable(50_001)), 413, /50,000 rows/],
  ['an .xlsx of 60,000 rows', () => buildWorkbook(buildNameTable(60_000)), 413, /50,000 rows/],
  ['a CSV of 501 columns', () => `Name${','.repeat(500)}\nMaya`, 413, /500 columns/],
  ['an .xlsx that expands to 64 MB', () => buildWorkbookFromXml(' '.repeat(64e6)), 413, /expands/],
];

for (const [description, buildContent, status, message] of REFUSALS) {
  test(`refuses ${description} and names the cause`, async () => {
    await assert.rejects(readContent(buildContent()), { status, message });
  });
}

for (const [format, serializeTable] of [
  ['CSV', Papa.unparse],
  ['.xlsx', buildWorkbook],
]) {
  test(`numbers the rows of ${format} as a spreadsheet does`, async () => {
    const table = [['Riders'], [], ['Name', 'Needs'], ['Maya', 'Two\nlines'], [], ['', 'Ramp']];

    const { rowErrors } = await readContent(serializeTable(table));

    assert.deepEqual(rowErrors, [{ row: 6, field: 'name', message: 'Name is required' }]);
  });
}

test('reports a row that an unquoted comma made too long', async () => {
  const { rowErrors } = await readContent('Name\nChen, Maya');

  assert.match(rowErrors[0].message, /more cells than there are column names/);
});

test('gives empty and repeated headers distinct names', async () => {
  const { columns } = await readContent('Name,Address,,Address\nMaya,1 Elm Rd,x,2 Fir Way');

  assert.deepEqual(
    columns.map((column) => column.header),
    ['Name', 'Address', 'Column 3', 'Address (column 4)'],
  );
});

test('lists the columns of a file whose headers are all unknown', async () => {
  const { columns } = await readContent('Liste\nKind;Wohnort\nMaya;Bern\nOmar;Bern');

  assert.deepEqual(columns, [
    { header: 'Kind', sampleValues: ['Maya', 'Omar'] },
    { header: 'Wohnort', sampleValues: ['Bern'] },
  ]);
});

test('reports a missing name column at the header row', async () => {
  const { rowErrors } = await readContent('Riders\nGuardian Name,Address\nGrace Chen,1 Elm Rd');

  assert.equal(rowErrors[0].row, 2);
  assert.match(rowErrors[0].message, /Choose the column with the rider's name/);
});

test('reports a mapped header that the file lacks', async () => {
  const { rowErrors } = await readContent(CSV, { name: 'Kid' });

  assert.deepEqual(rowErrors, [{ row: 1, field: 'name', message: 'No column is named "Kid"' }]);
});

test("reports a swapped pin by its distance from the file's other pins", async () => {
  const { rowErrors } = await readContent('Name,Lat,Lng\nA,52.5,13.4\nB,13.3,52.4\nC,52.6,13.5');

  assert.deepEqual(rowErrors, [
    { row: 3, field: 'pickupLat', message: 'Pickup latitude 13.3 and longitude 52.4 look swapped' },
  ]);
});
