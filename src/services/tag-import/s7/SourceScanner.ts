// Reads the tokens of a TIA Portal or STEP 7 source, one at a time.
import { createRefusal } from '../importModel';

const TRIVIA = /\s+|\/\/[^\n]*|\(\*[\s\S]*?\*\)|\/\*[\s\S]*?\*\/|\(\/\*[\s\S]*?\*\/\)/y;
const STRING_LITERAL = String.raw`'(?:\$.|[^'$\n])*'`;
const TOKEN = new RegExp(
  String.raw`"[^"\n]*"|${STRING_LITERAL}|\{[^{}]*\}|[\w\u00aa-\uffff]+|:=|\.\.|\S`,
  'y',
);

export class SourceScanner {
  /** Empty at the end of the text. */
  token = '';
  /** The token in upper case. */
  keyword = '';
  /** A line comment on the line of the previous token. */
  trailingComment = '';
  position = 0;

  constructor(
    private readonly text: string,
    private readonly fileName: string,
  ) {
    this.advance();
  }

  private matchPattern(pattern: RegExp): string {
    pattern.lastIndex = this.position;
    const match = pattern.exec(this.text)?.[0] ?? '';
    this.position += match.length;
    return match;
  }

  /** Returns the token that it leaves. */
  advance(): string {
    const previousToken = this.token;
    let isSameLine = true;
    this.trailingComment = '';
    for (let trivia = this.matchPattern(TRIVIA); trivia; trivia = this.matchPattern(TRIVIA)) {
      if (isSameLine && trivia.startsWith('//')) this.trailingComment = trivia.slice(2).trim();
      if (trivia.includes('\n')) isSameLine = false;
    }
    this.token = this.matchPattern(TOKEN);
    this.keyword = this.token.toUpperCase();
    return previousToken;
  }

  /** For a header line such as TITLE, whose text is not quoted. */
  skipLine(): void {
    this.matchPattern(/[^\n]*/y);
    this.advance();
  }

  acceptKeyword(keyword: string): boolean {
    if (this.keyword !== keyword) return false;
    this.advance();
    return true;
  }

  expectKeyword(keyword: string): void {
    if (!this.acceptKeyword(keyword)) this.refuse();
  }

  /** Stops at keyword, and returns the text of the tokens before it. */
  readUntil(keyword: string): string {
    let content = '';
    while (this.keyword !== keyword) {
      if (this.token === '') this.refuse();
      content += this.advance();
    }
    return content;
  }

  refuse(): never {
    const line = this.text.slice(0, this.position).split('\n').length;
    const params = { fileName: this.fileName, line };
    throw createRefusal({ key: 'tagImport.refusal.sourceSyntax', params });
  }
}
