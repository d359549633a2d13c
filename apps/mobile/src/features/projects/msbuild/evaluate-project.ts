import { evaluateCondition } from './conditions';
import { MalformedXmlError, parseXml } from './xml-source';
import type { XmlElement } from './xml-source';

export interface EvaluatedItem {
  element: XmlElement;
  /** The element's name, in lower case. */
  type: string;
  /** Returns an attribute or a metadata element, with properties expanded. */
  getValue(name: string): string | undefined;
}

/** A project file evaluated for the Debug configuration, without its imports and targets. */
export interface EvaluatedProject {
  root: XmlElement;
  /** Null for a legacy project. */
  sdk: string | null;
  getProperty(name: string): string;
  /** Returns the element of the project file that set a property last. */
  getPropertyElement(name: string): XmlElement | undefined;
  items: EvaluatedItem[];
}

/** Stops properties that refer to themselves from growing exponentially. */
const MAX_VALUE_LENGTH = 100_000;

export function parseProjectXml(source: string): XmlElement {
  const root = parseXml(source);
  if (root.name !== 'Project')
    throw new MalformedXmlError(`the root element is <${root.name}>, not <Project>`);
  return root;
}

function parseSharedProperties(source: string | undefined): XmlElement[] {
  try {
    return source === undefined ? [] : [parseProjectXml(source)];
  } catch {
    // The file is editable, so it is malformed while the user types in it.
    return [];
  }
}

/** `sharedSource` is the text of `Directory.Build.props`. Throws `MalformedXmlError`. */
export function evaluateProject(source: string, sharedSource?: string): EvaluatedProject {
  const root = parseProjectXml(source);
  const sharedRoots = parseSharedProperties(sharedSource);
  const properties = new Map([
    ['configuration', 'Debug'],
    ['platform', 'AnyCPU'],
    ['msbuildthisfiledirectory', './'],
    ['msbuildprojectdirectory', '.'],
  ]);
  const propertyElements = new Map<string, XmlElement>();
  const itemGroups: XmlElement[] = [];

  const getProperty = (name: string) => properties.get(name.toLowerCase()) ?? '';

  function expandProperties(text: string): string {
    let remainingLength = MAX_VALUE_LENGTH;
    return text.replace(/\$\(\s*([\w-]+)\s*\)/g, (_, name: string) => {
      const value = getProperty(name).slice(0, remainingLength);
      remainingLength -= value.length;
      return value;
    });
  }

  const isActive = (element: XmlElement) =>
    evaluateCondition(expandProperties(element.attributes.Condition ?? ''));

  function visitChildren(parent: XmlElement): void {
    for (const element of parent.children) {
      if (element.name === 'ItemGroup') {
        itemGroups.push(element);
      } else if (element.name === 'Choose') {
        const branch = element.children.find(isActive);
        if (branch) visitChildren(branch);
      } else if (element.name === 'PropertyGroup' && isActive(element)) {
        for (const property of element.children) {
          if (!isActive(property)) continue;
          properties.set(property.name.toLowerCase(), expandProperties(property.text));
          propertyElements.set(property.name.toLowerCase(), property);
        }
      }
    }
  }

  sharedRoots.forEach(visitChildren);
  propertyElements.clear();
  visitChildren(root);

  // As in MSBuild, items see the final value of every property.
  const items = itemGroups
    .filter(isActive)
    .flatMap((group) => group.children.filter(isActive))
    .map((element) => ({
      element,
      type: element.name.toLowerCase(),
      getValue(name: string) {
        const value = element.attributes[name] ?? element.children.find((child) => child.name === name)?.text;
        return value === undefined ? undefined : expandProperties(value);
      },
    }));
  const sdkNames = root.children.map(({ name, attributes }) =>
    name === 'Sdk' ? attributes.Name : attributes.Sdk,
  );

  return {
    root,
    sdk: root.attributes.Sdk ?? sdkNames.find((name) => name !== undefined) ?? null,
    getProperty,
    getPropertyElement: (name) => propertyElements.get(name.toLowerCase()),
    items,
  };
}
