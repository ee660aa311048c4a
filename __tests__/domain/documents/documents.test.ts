import Papa from 'papaparse';

import { CHUNK_ROW_COUNT, createCsv } from '@/domain/documents/csv';
import { createFileName } from '@/domain/documents/fileName';
import { html } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';
import { renderPagedTable } from '@/domain/documents/table';

describe('html', () => {
  test('escapes text and attribute values', () => {
    const { markup } = html`<p title="${'" x="'}">${"<b>'&"}</p>`;
    expect(markup).toBe('<p title="&quot; x=&quot;">&lt;b&gt;&#39;&amp;</p>');
  });

  test('escapes nested templates and lists once', () => {
    expect(html`${[html`<i>${'<'}</i>`, '>']}`.markup).toBe('<i>&lt;</i>&gt;');
  });

  test('prints 0 and omits absent values', () => {
    expect(html`${0}${null}${undefined}${false}`.markup).toBe('0');
  });

  test('escapes the page title', () => {
    expect(renderPage({ title: '</title>', body: html`` })).toContain('&lt;/title&gt;');
  });
});

describe('renderPagedTable', () => {
  const columns = [{ label: 'Note', width: 1 }];
  const renderBlocks = (rows) => renderPagedTable({ columns, rows }, (index) => `Part ${index}`);

  test('keeps a month of rows in one block', () => {
    expect(renderBlocks(Array(31).fill(['row']))).toHaveLength(1);
  });

  test('repeats the header in every block of a long table and keeps every row', () => {
    const blocks = renderBlocks(Array(366).fill(['row'])).map(({ markup }) => markup);
    expect(blocks.length).toBeGreaterThan(1);
    blocks.forEach((block, index) => expect(block).toMatch(new RegExp(`Part ${index}.*Note`, 's')));
    expect(blocks.join('').match(/>row</g)).toHaveLength(366);
  });

  test('counts the lines that a long cell wraps to', () => {
    expect(renderBlocks(Array(3).fill(['word '.repeat(400)]))).toHaveLength(3);
  });
});

describe('createCsv', () => {
  test.each([-1, 0, 1])('keeps one line a row at %i rows past two chunks', (offset) => {
    const values = Array.from({ length: 2 * CHUNK_ROW_COUNT + offset }, (_, index) => index);
    expect(createCsv(values.map((value) => [value]))).toBe(`\uFEFF${values.join('\r\n')}`);
  });

  test('starts with a byte order mark and quotes delimiters', () => {
    expect(createCsv([['a,b', 1.5, null]])).toBe('\uFEFF"a,b",1.5,');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (text) => {
    expect(createCsv([[text]])).toBe(`\uFEFF"'${text}"`);
  });

  test.each(['.', ','])('Papa Parse reads any text back with the decimal mark %j', (mark) => {
    const row = ['a,b', 'a;b', 'say "hi"', '"', 'two\nlines', 'two\r\nlines', ' a ', '', 'µ🙂'];
    const delimiter = mark === ',' ? ';' : ',';

    expect(Papa.parse(createCsv([row, row], mark), { delimiter }).data).toEqual([row, row]);
  });

  test('keeps a negative decimal a number', () => {
    expect(createCsv([[-1.5, -2]], ',')).toBe('\uFEFF-1,5;-2');
  });

  test('pairs a decimal comma with semicolons', () => {
    expect(createCsv([['a', 6.5, 1200]], ',')).toBe('\uFEFFa;6,5;1200');
  });
});

describe('createFileName', () => {
  test.each([
    [['Mia', 'Emergency card'], 'Mia-Emergency-card'],
    [['../../Zoë: "50%"', 'report'], 'Zoë-50-report'],
    [['???', 'report'], 'report'],
    [['🙂'.repeat(80), 'report'], `${'🙂'.repeat(30)}-report`],
  ])('%j becomes %s', (parts, expected) => {
    expect(createFileName(...parts)).toBe(expected);
  });
});
