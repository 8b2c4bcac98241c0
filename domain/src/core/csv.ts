import Papa from 'papaparse';

/** Tells a spreadsheet that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

export type Cell = string | number | null;

/** A table as a CSV that spreadsheets open with its accents, and with text that looks like a formula kept as text. */
export const toCsv = (header: string[], rows: Cell[][]): string =>
  BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ }) + '\r\n';
