import Papa from 'papaparse';
import { object } from 'yup';
import { distinct } from '../core/collections';
import type { Cell } from '../core/csv';
import { emailAddress } from '../core/fields';
import { WEEKDAY_NAMES } from '../core/format';
import { LIMITS } from '../core/limits';
import { Refusal, tooLarge } from '../core/refusal';
import { foldText } from '../core/text';
import { timeZoneNames } from '../core/time';
import { validated } from '../core/validate';
import { branchSchema } from './api';
import { formatDayHours, readDayHours } from './hours-text';
import type { Branch, ImportProblem, WeeklyHours } from './records';
import { splitTags } from './tags';

/** Each column's heading in an export, then the other headings that an import takes for it. */
const HEADINGS = {
  code: ['Code', 'Branch code', 'Store code', 'Store number', 'Store no', 'Branch number', 'Store ID', 'Branch ID'],
  name: ['Name', 'Branch name', 'Store name', 'Branch', 'Store'],
  addressText: ['Address', 'Address text', 'Street address'],
  region: ['Region', 'Area'],
  tags: ['Tags', 'Tag'],
  timeZone: ['Time zone', 'TZ'],
  managerEmail: ['Manager email', "Manager's email", 'Manager email address', 'Manager'],
} as const;
type Column = keyof typeof HEADINGS | (typeof WEEKDAY_NAMES)[number];
const REQUIRED = ['code', 'name', 'timeZone'] as const;

const plain = (heading: string): string => foldText(heading).replace(/[^a-z0-9]/g, '');
const COLUMN_BY_HEADING = new Map<string, Column>(
  [
    ...Object.entries(HEADINGS),
    ...WEEKDAY_NAMES.map((day) => [day, [day, day.slice(0, 3), `${day} hours`, `Hours ${day}`]] as const),
  ].flatMap(([column, headings]) => headings.map((heading) => [plain(heading), column as Column] as const)),
);

/** A field is undefined when the file has no column for it, and then an update leaves it alone. */
export interface SheetRow {
  row: number;
  fields: Pick<Branch, 'name' | 'timeZone'> &
    Partial<Pick<Branch, 'addressText' | 'region' | 'tags' | 'hours'>> & { code: string };
  managerEmail?: string;
}

export interface BranchSheet {
  rows: SheetRow[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 50;

const columnsOf = (cells: string[]): (Column | undefined)[] => cells.map((cell) => COLUMN_BY_HEADING.get(plain(cell)));

/** The header is the row that names the most columns, under whichever delimiter makes that so. */
function findHeader(text: string): { delimiter: string; index: number; known: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN }).data.map((cells, index) => ({
      delimiter,
      index,
      known: distinct(columnsOf(cells).filter(Boolean)).length,
    })),
  );
  return candidates.reduce((best, next) => (next.known > best.known ? next : best), {
    delimiter: ',',
    index: 0,
    known: 0,
  });
}

function headerProblems(header: string[]): string[] {
  const columns = columnsOf(header);
  const missingDays = WEEKDAY_NAMES.filter((day) => !columns.includes(day));
  return [
    ...REQUIRED.filter((column) => !columns.includes(column)).map(
      (column) => `There is no "${HEADINGS[column][0]}" column`,
    ),
    ...columns.flatMap((column, index) =>
      column && columns.indexOf(column) < index
        ? `"${header[columns.indexOf(column)]}" and "${header[index]}" are the same column. Remove one`
        : [],
    ),
    ...(missingDays.length % 7 === 0 ? [] : [`Hours need a column for every day. Add ${missingDays.join(', ')}`]),
  ];
}

/** Also drops the apostrophe with which an export keeps `=1+1` from becoming a formula. */
const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+\-@])/, '');

const rowSchema = branchSchema
  .pick(['name', 'code', 'addressText', 'region', 'tags'])
  .concat(object({ managerEmail: emailAddress() }));

const zoneKey = (name: string): string => name.toLowerCase().replaceAll(' ', '_');
const ZONE_BY_NAME = new Map(timeZoneNames().map((name) => [zoneKey(name), name]));

const rowFault = (message: string): Refusal => new Refusal(400, 'invalid', message);
const quoted = (cell: string): string => `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;

function readHours(cellOf: (column: Column) => string | undefined): WeeklyHours | null | undefined {
  if (cellOf('Monday') === undefined) return undefined;
  if (WEEKDAY_NAMES.every((day) => !cellOf(day))) return null;
  return WEEKDAY_NAMES.map((day) => {
    const cell = cellOf(day) ?? '';
    const windows = readDayHours(cell);
    if (!windows) throw rowFault(`${day}: ${quoted(cell)} is not opening hours. Write 09:00-17:00, or closed`);
    return windows;
  });
}

function readRow(cellOf: (column: Column) => string | undefined): Omit<SheetRow, 'row'> {
  const empty = REQUIRED.find((column) => !cellOf(column));
  if (empty) throw rowFault(`${HEADINGS[empty][0]} is empty`);
  const [code = '', name = '', zone = ''] = REQUIRED.map(cellOf);
  if (/^\d([.,]\d+)?E\+\d+$/.test(code)) {
    throw rowFault(`The spreadsheet shortened the code to ${code}. Format that column as text`);
  }
  const timeZone = ZONE_BY_NAME.get(zoneKey(zone));
  if (!timeZone) throw rowFault(`${quoted(zone)} is not a time zone. Use a name such as Europe/Berlin`);
  const [region, tags] = [cellOf('region'), cellOf('tags')];
  const texts = {
    code,
    name,
    addressText: cellOf('addressText'),
    region: region === '' ? null : region,
    tags: tags === undefined ? undefined : splitTags(tags),
  };
  const { managerEmail } = validated(rowSchema, { ...texts, managerEmail: cellOf('managerEmail') || undefined });
  return { fields: { ...texts, timeZone, hours: readHours(cellOf) }, managerEmail };
}

function describeFault({ message, fields = {} }: Refusal): string {
  const column = Object.keys(fields)[0]?.replace(/\[.*/, '') as keyof typeof HEADINGS | undefined;
  return column ? `${HEADINGS[column][0]}: ${message}` : message;
}

/** Reads a branch list as spreadsheets save it, and names every row that it cannot read. */
export function readBranchSheet(file: string): BranchSheet {
  const text = file.replace(/\r\n?/g, '\n');
  const { delimiter, index: headerIndex, known } = findHeader(text);
  const refused = (row: number, messages: string[]): BranchSheet => ({
    rows: [],
    problems: messages.map((message) => ({ row, message })),
    ignoredColumns: [],
  });
  if (known === 0) return refused(1, ['No headings were found. The file needs the columns Code, Name and Time zone']);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const header = (data[headerIndex] ?? []).map(tidy);
  const faults = headerProblems(header);
  if (faults.length > 0) return refused(headerIndex + 1, faults);
  const broken = errors.find((error) => (error.row ?? 0) >= headerIndex);
  if (broken) return refused((broken.row ?? 0) + 1, ['A quotation mark is not closed, or stands inside a quoted cell']);

  const lines = data.flatMap((cells, index) =>
    index > headerIndex && cells.some(tidy) ? { row: index + 1, cells } : [],
  );
  if (lines.length === 0) return refused(headerIndex + 1, ['There are no branches under the headings']);
  if (lines.length > LIMITS.importRows) {
    throw tooLarge(`The limit is ${LIMITS.importRows.toLocaleString('en')} rows in one import. Split the file.`);
  }

  const columns = columnsOf(header);
  const width = header.findLastIndex(Boolean) + 1;
  const sheet: BranchSheet = {
    rows: [],
    problems: [],
    ignoredColumns: header.filter((heading, index) => heading && !columns[index]),
  };
  const rowByCode = new Map<string, number>();
  for (const { row, cells } of lines) {
    const cellOf = (column: Column): string | undefined =>
      columns.includes(column) ? tidy(cells[columns.indexOf(column)] ?? '') : undefined;
    try {
      if (cells.slice(width).some(tidy)) {
        throw rowFault(`There are more cells than headings. Put quotes around text that holds "${delimiter}"`);
      }
      const read = readRow(cellOf);
      const key = read.fields.code.toLowerCase();
      const earlier = rowByCode.get(key);
      if (earlier) throw rowFault(`The code ${quoted(read.fields.code)} is also on row ${earlier}`);
      rowByCode.set(key, row);
      sheet.rows.push({ row, ...read });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      sheet.problems.push({ row, message: describeFault(error) });
    }
  }
  return sheet;
}

export const SHEET_HEADER: string[] = [...Object.values(HEADINGS).map(([heading]) => heading), ...WEEKDAY_NAMES];

type Exported = Pick<Branch, 'id' | 'code' | 'name' | 'addressText' | 'region' | 'tags' | 'timeZone' | 'hours'>;

/** A branch with no code goes out under its id, by which an import finds it again. */
export const sheetCells = (branch: Exported, managerEmail: string | null): Cell[] => [
  branch.code ?? branch.id,
  branch.name,
  branch.addressText,
  branch.region,
  branch.tags.join('; '),
  branch.timeZone,
  managerEmail,
  ...WEEKDAY_NAMES.map((_, day) => (branch.hours ? formatDayHours(branch.hours[day] ?? [], '-') : null)),
];
