// Studio 5000 exports in L5X, with their data types, add-on instructions, programs and aliases.
import { findElements, type XmlElement } from '../files/readXml';
import { createListEntry } from '../importModel';
import type { ImportSource } from '../importSource';
import {
  formatScope,
  LogixProject,
  type LogixTag,
  type LogixUserType,
  type LogixVariable,
} from './LogixProject';

/** In a project with several languages, the text is in one child element per language. */
function getText(element: XmlElement | undefined): string {
  if (!element) return '';
  return (element.text.trim() || getText(element.children[0])).replace(/\s*\n\s*/g, ' ');
}

function readVariable(element: XmlElement): LogixVariable {
  const {
    Name = '',
    DataType = '',
    Dimension,
    Dimensions,
    ExternalAccess = '',
  } = element.attributes;
  return {
    name: Name,
    description: getText(findElements(element, 'Description')[0]),
    typeName: DataType,
    dimensionLengths: (Dimensions ?? Dimension)?.match(/[1-9]\d*/g)?.map(Number) ?? [],
    externalAccess: ExternalAccess,
  };
}

function readTags(scope: XmlElement, program: string): (LogixTag & { isReference: boolean })[] {
  return findElements(scope, 'Tags', 'Tag').map((element) => {
    const { AliasFor, Constant, Radix, Usage } = element.attributes;
    const variable = readVariable(element);
    const comments = findElements(element, 'Comments', 'Comment').map(
      (comment) => [comment.attributes.Operand?.toLowerCase() ?? '', getText(comment)] as const,
    );
    return {
      ...variable,
      // An alias has no type attribute, but only a floating-point value has this radix.
      typeName: variable.typeName || (Radix === 'Float' ? 'REAL' : ''),
      program,
      aliasFor: AliasFor,
      isConstant: Constant === 'true',
      isReference: Usage === 'InOut',
      comments: new Map(comments),
    };
  });
}

function readUserTypes(controller: XmlElement): Map<string, LogixUserType> {
  const userTypes = new Map<string, LogixUserType>();
  function addType(element: XmlElement, members: XmlElement[]): void {
    const { Name = '', Family } = element.attributes;
    // Hidden members are the bytes that hold BOOL members; InOut parameters are references.
    const variables = members
      .filter(({ attributes }) => attributes.Hidden !== 'true' && attributes.Usage !== 'InOut')
      .map(readVariable);
    userTypes.set(Name.toLowerCase(), Family === 'StringFamily' ? 'string' : variables);
  }
  for (const element of findElements(controller, 'DataTypes', 'DataType')) {
    addType(element, findElements(element, 'Members', 'Member'));
  }
  for (const { children } of findElements(controller, 'AddOnInstructionDefinitions')) {
    for (const element of children) {
      addType(element, [
        ...findElements(element, 'Parameters', 'Parameter'),
        ...findElements(element, 'LocalTags', 'LocalTag'),
      ]);
    }
  }
  return userTypes;
}

export function openL5x(root: XmlElement): ImportSource | null {
  const [controller] = findElements(root, 'Controller');
  if (root.name !== 'RSLogix5000Content' || !controller) return null;
  const scopes = [
    { element: controller, program: '' },
    ...findElements(controller, 'Programs', 'Program').map((element) => ({
      element,
      program: element.attributes.Name ?? '',
    })),
  ];
  const tags = scopes.flatMap(({ element, program }) => readTags(element, program));
  const project = new LogixProject(tags, readUserTypes(controller), 'tagImport.skip.type');
  // The export of a routine or a program holds only those tags of its context that it uses.
  const completeBlocks = scopes
    .filter(({ element }) => !['Context', 'Reference'].includes(element.attributes.Use ?? ''))
    .map(({ program }) => formatScope(program));

  return {
    format: 'l5x',
    protocol: 'Logix',
    async readContent(_options, task) {
      const entries = await task.mapItems(tags, (tag) =>
        tag.isReference
          ? createListEntry(formatScope(tag.program), tag.name, { key: 'tagImport.skip.inOut' })
          : project.createEntry(tag),
      );
      return { entries, completeBlocks };
    },
  };
}
