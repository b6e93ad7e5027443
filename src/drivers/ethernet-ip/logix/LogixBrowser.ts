// The controller's tags as a tree. A node id is an address, so it stays valid after a reconnect.
import { ReasonError } from '../../../domain/message';
import { ConnectionError } from '../../ConnectionError';
import type { BrowseNode } from '../../driver';
import {
  ATOMIC_TYPES,
  BOOL_CODE,
  PACKED_BOOL_BIT_COUNT,
  PACKED_BOOL_CODE,
  SINT_CODE,
} from './controllerTypes';
import { isProgramName, parseLogixAddress } from './logixAddress';
import type { SendRequest } from './readValue';
import { listSymbols, readTemplate, type Declaration, type Template } from './tagListing';

/** A larger array is listed as ranges of elements. */
const MAX_CHILD_COUNT = 100;
/** Separates an array's address from the start and end of a range in a node id. */
const RANGE_SEPARATOR = '#';
const HIDDEN_NAME = /^(__|ZZZZZZZZZZ|$)|^(Map|Cxn|Task|Routine|Trend):/i;
const MODULE_TAG_NAME = /^\w+(:\d+)?:[IOCS]\w{0,2}$/;

function isVisible({ name, isSystem, access }: Declaration): boolean {
  if (isSystem || access === 'None' || HIDDEN_NAME.test(name)) return false;
  return !name.includes(':') || MODULE_TAG_NAME.test(name);
}

function isStringTemplate({ members }: Template): boolean {
  const [length, data] = members;
  const hasStringNames = members.length === 2 && length?.name === 'LEN' && data?.name === 'DATA';
  return hasStringNames && data.atomicCode === SINT_CODE;
}

/** Presents an array of packed words as the BOOL array that the programmer declared. */
function unpackBools(declaration: Declaration): Declaration {
  const { templateId, atomicCode, dimensions } = declaration;
  if (templateId !== null || atomicCode !== PACKED_BOOL_CODE || dimensions.length !== 1) {
    return declaration;
  }
  return {
    ...declaration,
    atomicCode: BOOL_CODE,
    dimensions: [dimensions[0]! * PACKED_BOOL_BIT_COUNT],
  };
}

/** Formats the element at position in row-major order, such as [1,2]. */
function formatIndexes(position: number, dimensions: readonly number[]): string {
  const indexes: number[] = [];
  let remainder = position;
  for (const dimension of [...dimensions].reverse()) {
    indexes.unshift(remainder % dimension);
    remainder = Math.floor(remainder / dimension);
  }
  return `[${indexes.join(',')}]`;
}

function findDeclaration(declarations: readonly Declaration[], name: string): Declaration {
  const declaration = declarations.find((candidate) => candidate.name === name);
  if (declaration) return declaration;
  throw new ReasonError(`no declaration named ${name}`, { key: 'ethernetIp.tagNotFound' });
}

export class LogixBrowser {
  private readonly symbolsByScope = new Map<string | null, Declaration[]>();
  private readonly templates = new Map<number, Template>();

  constructor(private readonly hasPackedBools: () => boolean) {}

  async browse(parentId: string | null, send: SendRequest): Promise<BrowseNode[]> {
    if (parentId === null) {
      // Listing the root again shows online edits.
      this.symbolsByScope.clear();
      this.templates.clear();
      return this.listScope(null, send);
    }
    if (isProgramName(parentId) && !parentId.includes('.')) return this.listScope(parentId, send);

    const [address = '', start, end] = parentId.split(RANGE_SEPARATOR);
    const parent = await this.resolveAddress(address, send);
    if (parent.dimensions.length > 0) {
      const elementCount = parent.dimensions.reduce((product, length) => product * length);
      const endPosition = Math.min(Number(end ?? elementCount), elementCount);
      return this.listElements(address, parent, Number(start ?? 0), endPosition, send);
    }
    const members = await this.getMembers(parent, send);
    return this.createNodes(`${address}.`, members.filter(isVisible), send);
  }

  private async getSymbols(scope: string | null, send: SendRequest): Promise<Declaration[]> {
    const symbols = this.symbolsByScope.get(scope) ?? this.unpack(await listSymbols(scope, send));
    this.symbolsByScope.set(scope, symbols);
    return symbols;
  }

  private async getTemplate(templateId: number, send: SendRequest): Promise<Template> {
    const template = this.templates.get(templateId) ?? (await readTemplate(templateId, send));
    this.templates.set(templateId, template);
    return template;
  }

  /** Members inherit the External Access of their tag. */
  private async getMembers({ templateId, access }: Declaration, send: SendRequest) {
    if (templateId === null) return [];
    const { members } = await this.getTemplate(templateId, send);
    return this.unpack(members).map((member) => ({ ...member, access }));
  }

  private unpack(declarations: Declaration[]): Declaration[] {
    return this.hasPackedBools() ? declarations.map(unpackBools) : declarations;
  }

  private async resolveAddress(address: string, send: SendRequest): Promise<Declaration> {
    const parsed = parseLogixAddress(address);
    if (!parsed.isValid) throw new ReasonError(`invalid node id ${address}`, parsed.reason);
    const segments = [...parsed.address.segments];
    const scope = isProgramName(segments[0]!.name) ? segments.shift()!.name : null;
    let declaration: Declaration | null = null;
    for (const { name, indexes } of segments) {
      const candidates: Declaration[] = declaration
        ? await this.getMembers(declaration, send)
        : await this.getSymbols(scope, send);
      const found = findDeclaration(candidates, name);
      declaration = indexes.length > 0 ? { ...found, dimensions: [] } : found;
    }
    return declaration!;
  }

  private async listScope(scope: string | null, send: SendRequest): Promise<BrowseNode[]> {
    const symbols = [...(await this.getSymbols(scope, send))].sort((left, right) =>
      left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1,
    );
    const programs = symbols
      .filter(({ name }) => isProgramName(name))
      .map(({ name }) => ({ id: name, name, hasChildren: true }));
    const tags = symbols.filter((symbol) => !isProgramName(symbol.name) && isVisible(symbol));
    return [
      ...programs,
      ...(await this.createNodes(scope === null ? '' : `${scope}.`, tags, send)),
    ];
  }

  private async listElements(
    address: string,
    array: Declaration,
    start: number,
    end: number,
    send: SendRequest,
  ): Promise<BrowseNode[]> {
    let step = 1;
    while (end - start > step * MAX_CHILD_COUNT) step *= MAX_CHILD_COUNT;
    const nodes: BrowseNode[] = [];
    for (let position = start; position < end; position += step) {
      const indexes = formatIndexes(position, array.dimensions);
      if (step === 1) {
        const element = { ...array, name: array.name + indexes, dimensions: [] };
        nodes.push(await this.createNode(address + indexes, element, send));
      } else {
        const rangeEnd = Math.min(position + step, end);
        nodes.push({
          id: [address, position, rangeEnd].join(RANGE_SEPARATOR),
          name: `${array.name}${indexes} … ${formatIndexes(rangeEnd - 1, array.dimensions)}`,
          hasChildren: true,
        });
      }
    }
    return nodes;
  }

  private async createNodes(prefix: string, declarations: Declaration[], send: SendRequest) {
    const nodes: BrowseNode[] = [];
    for (const declaration of declarations) {
      nodes.push(await this.createNode(prefix + declaration.name, declaration, send));
    }
    return nodes;
  }

  private async getType({ templateId, atomicCode }: Declaration, send: SendRequest) {
    if (templateId === null) return ATOMIC_TYPES[atomicCode];
    try {
      const template = await this.getTemplate(templateId, send);
      const dataType = isStringTemplate(template) ? ('String' as const) : undefined;
      return { name: template.name, dataType };
    } catch (error) {
      // A protected type must not hide the other tags. Opening its node shows the reason.
      const isRefusal = error instanceof ReasonError && !(error instanceof ConnectionError);
      if (isRefusal && error.reason.key !== 'logix.browseCancelled') return undefined;
      throw error;
    }
  }

  private async createNode(
    address: string,
    declaration: Declaration,
    send: SendRequest,
  ): Promise<BrowseNode> {
    const { name, templateId, dimensions, access } = declaration;
    const type = await this.getType(declaration, send);
    const node = { id: address, name, typeName: type?.name };
    if (dimensions.length > 0) {
      return {
        ...node,
        typeName: `${type?.name ?? ''}[${dimensions.join(',')}]`,
        hasChildren: true,
      };
    }
    if (!type?.dataType) return { ...node, hasChildren: templateId !== null };
    const tag = { name: address, address, dataType: type.dataType };
    return {
      ...node,
      hasChildren: false,
      tag: access === 'Read' ? { ...tag, isReadOnlyOnDevice: true } : tag,
    };
  }
}
