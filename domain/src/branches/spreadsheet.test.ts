import { expect, test } from 'vitest';
import { readBranchSheet } from './spreadsheet';

const CLEAN = 'Code,Name,Address,Time zone\n1,Kadıköy,"Moda 4, Istanbul",Europe/Istanbul\n';
const fieldsOf = (file: string) => readBranchSheet(file).rows.map((row) => row.fields);

test.each([
  'Code;Name;Address;Time zone\r\n1;Kadıköy;Moda 4, Istanbul;Europe/Istanbul\r\n',
  '\uFEFFSTORE_CODE\tname\taddress\tTimeZone\n\n1\t Kadıköy \tModa 4, Istanbul\teurope/istanbul\n\t\t\t\n',
  'Our stores, June;;;\n\nTime zone;Code;Name;Address;\nEurope/Istanbul;1;Kadıköy;Moda 4, Istanbul;',
])('a file as a spreadsheet saves it reads like a clean one (%#)', (file) => {
  expect(fieldsOf(file)).toEqual(fieldsOf(CLEAN));
  expect(fieldsOf(file)).toHaveLength(1);
});

test.each([
  [`${CLEAN}\n1,Again,,UTC`, 4, 'The code "1" is also on row 2'],
  [`${CLEAN}2,,,UTC`, 3, 'Name is empty'],
  [`${CLEAN}2,A,Quay 1, Town,UTC`, 3, 'more cells than headings'],
  [`${CLEAN}2,"A,,UTC\n3,B,,UTC`, 3, 'quotation mark'],
  [`${CLEAN}2,${'x'.repeat(301)},,UTC`, 3, 'Name: Use at most 300'],
  ['Code,Name\n1,A', 1, 'There is no "Time zone" column'],
  ['Code,Name,Time zone,Monday\n1,A,UTC,closed', 1, 'Add Tuesday'],
  ['', 1, 'No headings'],
])('a fault is named with its row (%#)', (file, row, message) => {
  expect(readBranchSheet(file).problems).toEqual([{ row, message: expect.stringContaining(message) }]);
});

test('all-blank hours mean no hours, and one blank day means closed', () => {
  const file = 'Code,Name,Time zone,Mon,Tue,Wed,Thu,Fri,Sat,Sun\n1,A,UTC,,,,,,,\n2,B,UTC,09:00-17:00,,,,,,';
  expect(fieldsOf(file).map((fields) => fields.hours)).toEqual([
    null,
    [[{ start: '09:00', end: '17:00' }], [], [], [], [], [], []],
  ]);
});
