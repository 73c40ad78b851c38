import { parseAnswer } from './parseAnswer';

const parseMarkdown = (markdown) => parseAnswer(markdown, (text) => text);
const getText = ({ spans }) => spans.map(({ text }) => text).join('');

test('parses a heading and a paragraph with bold text', () => {
  expect(parseMarkdown('## Summary\n\nAll **good**')).toEqual([
    { kind: 'heading', spans: [{ text: 'Summary', isStrong: false }] },
    {
      kind: 'paragraph',
      spans: [
        { text: 'All ', isStrong: false },
        { text: 'good', isStrong: true },
      ],
    },
  ]);
});

test('numbers an ordered list from its start and nests a bullet list', () => {
  expect(parseMarkdown('3. Third\n   - Detail\n4. Fourth')).toMatchObject([
    { ordinal: 3, blocks: [{ spans: [{ text: 'Third' }] }, { kind: 'listItem', ordinal: null }] },
    { ordinal: 4 },
  ]);
});

test('converts a table row to labelled values', () => {
  const [row] = parseMarkdown('| Device | LQI |\n|---|---|\n| Lamp | 1 |');

  expect(row.blocks.map(getText)).toEqual(['Device: Lamp', 'LQI: 1']);
});

test.each(['[label](https://example.invalid)', '![label](https://example.invalid/a.png)'])(
  'keeps only the label of %s',
  (markdown) => {
    expect(parseMarkdown(markdown)).toEqual([
      { kind: 'paragraph', spans: [{ text: 'label', isStrong: false }] },
    ]);
  },
);

test.each([
  ['a <img src="a.png"> b', 'a <img src="a.png"> b'],
  ['LQI &lt; 2 & "weak"', 'LQI < 2 & "weak"'],
  ['~5~10 m', '~5~10 m'],
  ['`lqi` \\* 2', 'lqi * 2'],
  ['```\n**code**\n```', '**code**'],
])('shows %j as the text %j', (markdown, expected) => {
  expect(parseMarkdown(markdown).map(getText)).toEqual([expected]);
});

test('does not read a restored name as Markdown', () => {
  const blocks = parseAnswer('node-1', (text) => text.replace('node-1', '# **[Lamp](a)** &lt;'));

  expect(blocks).toEqual([
    { kind: 'paragraph', spans: [{ text: '# **[Lamp](a)** &lt;', isStrong: false }] },
  ]);
});

test.each(['>', '- ', '1. '])('shows %j nested 10,000 deep as plain text', (marker) => {
  const markdown = `${marker.repeat(10_000)}text`;

  expect(parseMarkdown(markdown).map(getText)).toEqual([markdown]);
});
