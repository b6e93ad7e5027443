// Parses the declarations of data blocks and PLC data types in a .db, .udt, .scl or .awl source.
import type { ImportTask } from '../ImportTask';
import { assertNestingDepth } from '../typeNesting';
import { SourceScanner } from './SourceScanner';

export interface MemberDeclaration {
  name: string;
  description: string;
  type: TypeDeclaration;
}

export type TypeDeclaration =
  | { kind: 'named'; name: string; isQuoted: boolean }
  | { kind: 'struct'; members: MemberDeclaration[] }
  | { kind: 'array'; bounds: string; elementType: TypeDeclaration };

export interface BlockDeclaration {
  kind: 'DATA_BLOCK' | 'TYPE';
  name: string;
  /** Only STEP 7 writes one. In TIA Portal, a block named "DB5" can have any number. */
  dbNumber?: number;
  isOptimized: boolean;
  type: TypeDeclaration;
}

const HEADER_LINES = new Set(['TITLE', 'AUTHOR', 'FAMILY', 'NAME', 'VERSION']);
const HEADER_FLAGS = /^(NON_RETAIN|KNOW_HOW_PROTECT|UNLINKED|READ_ONLY|CODE_VERSION1)$/;
const SECTION_FLAGS = /^(RETAIN|NON_RETAIN|DB_SPECIFIC)$/;
const CODE_BLOCKS = new Set(['FUNCTION_BLOCK', 'FUNCTION', 'ORGANIZATION_BLOCK']);
const OPTIMIZED_ATTRIBUTE = /S7_Optimized_Access\s*:=\s*'?\s*TRUE/i;

export function isBlockSource(text: string): boolean {
  return /^[ \t]*END_(DATA_BLOCK|TYPE)\b|^[ \t]*DATA_BLOCK\s+("|DB)/im.test(text);
}

/** A quoted or plain name, or an absolute one such as "UDT 5", which loses its space. */
function parseName(scanner: SourceScanner): string {
  if (scanner.token.startsWith('"')) return scanner.advance().slice(1, -1);
  if (!/^[\w\u00aa-\uffff]/.test(scanner.token)) scanner.refuse();
  const name = scanner.advance();
  const hasNumber = /^(DB|UDT|S?FB)$/i.test(name) && /^\d+$/.test(scanner.token);
  return hasNumber ? name + scanner.advance() : name;
}

function skipAttributes(scanner: SourceScanner): void {
  while (scanner.token.startsWith('{')) scanner.advance();
}

function parseBrackets(scanner: SourceScanner): string {
  scanner.expectKeyword('[');
  const content = scanner.readUntil(']');
  scanner.advance();
  return content;
}

class BlockParser {
  constructor(
    private readonly scanner: SourceScanner,
    private readonly reportProgress: () => Promise<void>,
  ) {}

  private async parseMembers(endKeyword: string, depth: number): Promise<MemberDeclaration[]> {
    const { scanner } = this;
    const members: MemberDeclaration[] = [];
    while (!scanner.acceptKeyword(endKeyword)) {
      await this.reportProgress();
      const name = parseName(scanner);
      skipAttributes(scanner);
      scanner.expectKeyword(':');
      const { type, comment } = await this.parseType(depth + 1);
      if (scanner.acceptKeyword(':=')) {
        // Without this check, a missing semicolon would swallow the next member.
        const initialValue = scanner.readUntil(';').replace(/'(\$.|[^'$])*'/g, '');
        if (/:\s*[a-z"]/i.test(initialValue)) scanner.refuse();
      }
      scanner.expectKeyword(';');
      members.push({ name, description: comment || scanner.trailingComment, type });
    }
    return members;
  }

  /** The comment of a structure or a STEP 7 array stands inside its type. */
  private async parseType(depth: number): Promise<{ type: TypeDeclaration; comment: string }> {
    const { scanner } = this;
    assertNestingDepth(depth);
    if (scanner.acceptKeyword('STRUCT')) {
      const comment = scanner.trailingComment;
      const members = await this.parseMembers('END_STRUCT', depth);
      return { type: { kind: 'struct', members }, comment };
    }
    if (scanner.acceptKeyword('ARRAY')) {
      const bounds = parseBrackets(scanner);
      scanner.expectKeyword('OF');
      const arrayComment = scanner.trailingComment;
      const { type: elementType, comment } = await this.parseType(depth + 1);
      return { type: { kind: 'array', bounds, elementType }, comment: arrayComment || comment };
    }
    const isQuoted = scanner.token.startsWith('"');
    let name = parseName(scanner);
    while (scanner.acceptKeyword('.')) name += `.${parseName(scanner)}`;
    if (scanner.token === '[') name += `[${parseBrackets(scanner)}]`;
    return { type: { kind: 'named', name, isQuoted }, comment: '' };
  }

  private async parseBody(): Promise<TypeDeclaration> {
    const { scanner } = this;
    if (scanner.keyword !== 'VAR') return (await this.parseType(0)).type;
    const sections: MemberDeclaration[][] = [];
    while (scanner.acceptKeyword('VAR')) {
      while (SECTION_FLAGS.test(scanner.keyword)) scanner.advance();
      sections.push(await this.parseMembers('END_VAR', 0));
      scanner.acceptKeyword(';');
    }
    return { kind: 'struct', members: sections.flat() };
  }

  async parseBlock(kind: BlockDeclaration['kind']): Promise<BlockDeclaration> {
    const { scanner } = this;
    scanner.advance();
    const isAbsolute = /^DB\d*$/.test(scanner.keyword);
    const name = parseName(scanner);
    const dbNumber = (isAbsolute && Number(name.slice(2))) || undefined;
    let isOptimized = false;
    for (;;) {
      if (HEADER_LINES.has(scanner.keyword)) scanner.skipLine();
      else if (HEADER_FLAGS.test(scanner.keyword) || scanner.token === ':') scanner.advance();
      else if (!scanner.token.startsWith('{')) break;
      else if (OPTIMIZED_ATTRIBUTE.test(scanner.advance())) isOptimized = true;
    }
    const type = await this.parseBody();
    scanner.acceptKeyword(';');
    if (scanner.acceptKeyword('BEGIN')) scanner.readUntil(`END_${kind}`);
    scanner.expectKeyword(`END_${kind}`);
    return { kind, name, dbNumber, isOptimized, type };
  }
}

export async function parseBlockSource(
  text: string,
  fileName: string,
  task: ImportTask,
): Promise<BlockDeclaration[]> {
  const scanner = new SourceScanner(text, fileName);
  const parser = new BlockParser(scanner, () =>
    task.reportProgress(scanner.position / text.length),
  );
  const blocks: BlockDeclaration[] = [];
  while (scanner.token !== '') {
    const { keyword } = scanner;
    if (keyword === 'DATA_BLOCK' || keyword === 'TYPE')
      blocks.push(await parser.parseBlock(keyword));
    else if (CODE_BLOCKS.has(keyword)) scanner.readUntil(`END_${keyword}`);
    else scanner.advance();
  }
  return blocks;
}
