// Parses XML in slices into a tree that leaves out the elements that hold no tags.
import { SaxesParser } from 'saxes';
import { createRefusal } from '../importModel';
import type { ImportTask } from '../ImportTask';

const SLICE_LENGTH = 65_536;
const MAX_DEPTH = 64;
/** Values and logic make up most of an L5X file. */
const IGNORED_ELEMENTS = new Set(['Data', 'DefaultData', 'Routines', 'Modules', 'Trends']);

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** The descendants at a path of element names. */
export function findElements(element: XmlElement, ...names: string[]): XmlElement[] {
  return names.reduce(
    (parents, name) =>
      parents.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [element],
  );
}

export async function readXml(text: string, task: ImportTask): Promise<XmlElement> {
  const openElements: XmlElement[] = [{ name: '', attributes: {}, children: [], text: '' }];
  let ignoredDepth = 0;
  const parser = new SaxesParser();
  function refuseDocument(cause?: Error): never {
    throw createRefusal({ key: 'tagImport.refusal.xml', params: { line: parser.line } }, cause);
  }
  function appendText(content: string): void {
    if (ignoredDepth === 0) openElements[openElements.length - 1]!.text += content;
  }

  parser.on('error', refuseDocument);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length + ignoredDepth > MAX_DEPTH) refuseDocument();
    if (ignoredDepth > 0 || (openElements.length > 1 && IGNORED_ELEMENTS.has(name))) {
      ignoredDepth += 1;
      return;
    }
    const element = { name: name.replace(/^.*:/, ''), attributes, children: [], text: '' };
    openElements[openElements.length - 1]!.children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    if (ignoredDepth > 0) ignoredDepth -= 1;
    else openElements.pop();
  });

  for (let index = 0; index < text.length; index += SLICE_LENGTH) {
    await task.reportProgress(index / text.length);
    parser.write(text.slice(index, index + SLICE_LENGTH));
  }
  parser.close();
  return openElements[0]!.children[0]!;
}
