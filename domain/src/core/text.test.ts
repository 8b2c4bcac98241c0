import { expect, test } from 'vitest';
import { toCsv } from './csv';
import { formatNumber } from './format';
import { foldText, searchFor } from './text';

test.each([
  ['kadikoy', 'Kadıköy'],
  ['KADIKÖY', 'Kadıköy'],
  ['alsancak izmir', 'İzmir Alsancak'],
  ['isiklar', 'Işıklar'],
  ['strasse', 'Straße'],
  ['100%', '100% Coffee'],
])('"%s" finds %s and nothing else', (query, name) => {
  const names = ['Kadıköy', 'İzmir Alsancak', 'Işıklar', 'Straße', '100% Coffee', '1000 Beans'];
  expect(names.filter((each) => searchFor(query)(foldText(each)))).toEqual([name]);
});

test('a CSV keeps formulas as text and negative numbers as numbers', () => {
  expect(
    toCsv(
      ['Name', 'Change'],
      [
        ['=1+1', -4.5],
        ['@a\nb', null],
      ],
    ),
  ).toBe('\uFEFFName,Change\r\n"\'=1+1",-4.5\r\n"\'@a\nb",\r\n');
});

test('missing data is a dash, never zero', () => {
  expect([formatNumber(null), formatNumber(0), formatNumber(1234567.25, 1)]).toEqual(['–', '0', '1,234,567.3']);
});
