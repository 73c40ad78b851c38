import { unescape } from 'es-toolkit/string';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

interface AnswerSpan {
  text: string;
  isStrong: boolean;
}

/** The only forms that an answer can take on screen. None can load or open anything. */
export type AnswerBlock =
  | { kind: 'heading' | 'paragraph' | 'code'; spans: AnswerSpan[] }
  | { kind: 'listItem'; ordinal: number | null; blocks: AnswerBlock[] };

/** A line that starts with 40 indents, quote markers or list markers. */
const DEEP_NESTING_PATTERN = /^(?:[ \t>]|(?:[-*+]|\d+[.)])[ \t]){40}/m;

/** Returns null for nesting so deep that the recursive lexer would stall or overflow the stack. */
function lexMarkdown(markdown: string): Token[] | null {
  if (DEEP_NESTING_PATTERN.test(markdown)) return null;
  try {
    return Lexer.lex(markdown);
  } catch {
    return null;
  }
}

/**
 * Converts a model's Markdown to blocks. `restoreNames` is applied after lexing, so a name is never
 * read as Markdown. A link or an image becomes its label, and HTML stays literal text.
 */
export function parseAnswer(
  markdown: string,
  restoreNames: (text: string) => string,
): AnswerBlock[] {
  function createSpan(text: string, isStrong = false): AnswerSpan {
    return { text: restoreNames(text), isStrong };
  }

  function parseSpans(tokens: Token[], isStrong = false): AnswerSpan[] {
    return (tokens as MarkedToken[]).flatMap((token) => {
      switch (token.type) {
        // No italic font is bundled.
        case 'em':
        case 'strong':
          return parseSpans(token.tokens, true);
        case 'link':
        case 'image':
          return parseSpans(token.tokens, isStrong);
        case 'text':
          return createSpan(unescape(token.text), isStrong);
        case 'codespan':
        case 'escape':
          return createSpan(token.text, isStrong);
        case 'br':
          return createSpan('\n');
        default:
          return createSpan(token.raw, isStrong);
      }
    });
  }

  function parseList({ items, ordered, start }: Tokens.List): AnswerBlock[] {
    return items.map(({ tokens }, index) => ({
      kind: 'listItem',
      ordinal: ordered ? Number(start) + index : null,
      blocks: parseBlocks(tokens),
    }));
  }

  /** A table is too wide for a phone, so each row becomes a list item of labelled values. */
  function parseTable({ header, rows }: Tokens.Table): AnswerBlock[] {
    return rows.map((cells) => ({
      kind: 'listItem',
      ordinal: null,
      blocks: cells.map(({ tokens }, index) => {
        const labelSpans = parseSpans(header[index]?.tokens ?? [], true);
        return {
          kind: 'paragraph',
          spans: [...labelSpans, createSpan(': '), ...parseSpans(tokens)],
        };
      }),
    }));
  }

  function parseBlocks(tokens: Token[]): AnswerBlock[] {
    return (tokens as MarkedToken[]).flatMap((token): AnswerBlock | AnswerBlock[] => {
      switch (token.type) {
        case 'heading':
          return { kind: 'heading', spans: parseSpans(token.tokens) };
        case 'paragraph':
        case 'text':
          return { kind: 'paragraph', spans: parseSpans(token.tokens ?? [token]) };
        case 'code':
        case 'html':
          return { kind: 'code', spans: [createSpan(token.text.trimEnd())] };
        case 'blockquote':
          return parseBlocks(token.tokens);
        case 'list':
          return parseList(token);
        case 'table':
          return parseTable(token);
        default:
          return [];
      }
    });
  }

  const tokens = lexMarkdown(markdown);
  return tokens ? parseBlocks(tokens) : [{ kind: 'paragraph', spans: [createSpan(markdown)] }];
}
