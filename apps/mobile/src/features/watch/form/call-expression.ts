import type { Callable, CallTarget, Language } from '@twosharp/protocol';

export interface Call {
  kind: 'instance' | 'methodCall';
  target: CallTarget;
  callable: Callable;
  /** What the user typed, by the name of the parameter. */
  argumentTexts: Readonly<Record<string, string>>;
  /** By the name of the type parameter. */
  typeArgumentTexts: Readonly<Record<string, string>>;
}

const getText = (texts: Readonly<Record<string, string>>, name: string) =>
  Object.hasOwn(texts, name) ? (texts[name] ?? '').trim() : '';

/** Lists the parameters and type parameters that still need a value. A method's type arguments can be inferred. */
export function findMissingNames({ target, callable, argumentTexts, typeArgumentTexts }: Call): string[] {
  const isAnyMethodTypeGiven = callable.typeParameters.some((name) => getText(typeArgumentTexts, name));
  const requiredTypeParameters = [
    ...target.typeParameters,
    ...(isAnyMethodTypeGiven ? callable.typeParameters : []),
  ];
  const requiredParameters = callable.parameters.filter(({ defaultText }) => defaultText === undefined);
  return [
    ...requiredTypeParameters.filter((name) => !getText(typeArgumentTexts, name)),
    ...requiredParameters.map(({ name }) => name).filter((name) => !getText(argumentTexts, name)),
  ];
}

function formatTypeArguments(typeParameters: string[], call: Call): string {
  const typeNames = typeParameters.map((name) => getText(call.typeArgumentTexts, name)).filter(Boolean);
  return typeNames.length > 0 ? `<${typeNames.join(', ')}>` : '';
}

/** After an omitted argument, the others are passed by name. */
function formatArgumentList({ callable, argumentTexts }: Call, language: Language): string {
  const texts = callable.parameters.map(({ name }) => getText(argumentTexts, name));
  const formatted = callable.parameters.flatMap(({ name }, index) => {
    if (!texts[index]) return [];
    const isPositional = texts.slice(0, index).every(Boolean);
    return isPositional ? [texts[index]] : [`${name}${language === 'csharp' ? ':' : ' ='} ${texts[index]}`];
  });
  return `(${formatted.join(', ')})`;
}

function formatCurriedArguments({ callable, argumentTexts }: Call): string {
  const texts = callable.parameters.map(({ name }) => getText(argumentTexts, name));
  const groups = (callable.argumentCounts ?? []).map((count) => texts.splice(0, count).join(', '));
  return groups.map((group) => (/^([\w.]+|"[^"]*")$/.test(group) ? ` ${group}` : ` (${group})`)).join('');
}

/** Writes the form's content as the source code that a user would type. */
export function formatCall(call: Call, language: Language): string {
  const { kind, target, callable, argumentTexts } = call;
  const targetText = target.name + formatTypeArguments(target.typeParameters, call);
  if (callable.syntax === 'record') {
    const fields = callable.parameters.map(({ name }) => `${name} = ${getText(argumentTexts, name)}`);
    return `({ ${fields.join('; ')} } : ${targetText})`;
  }
  const prefix = kind === 'instance' && language === 'csharp' ? 'new ' : '';
  const memberText = callable.name + formatTypeArguments(callable.typeParameters, call);
  const argumentsText =
    callable.syntax === 'curried' ? formatCurriedArguments(call) : formatArgumentList(call, language);
  return `${prefix}${[targetText, memberText].filter(Boolean).join('.')}${argumentsText}`;
}

/** Returns `point1` for `Geometry.Point`, with the first number that is free. */
export function suggestInstanceName(typeName: string, usedNames: readonly (string | undefined)[]): string {
  const shortName = typeName.slice(typeName.lastIndexOf('.') + 1);
  const baseName = shortName.charAt(0).toLowerCase() + shortName.slice(1);
  let number = 1;
  while (usedNames.includes(`${baseName}${number}`)) number++;
  return `${baseName}${number}`;
}

export function getInstanceNameError(
  name: string,
  usedNames: readonly (string | undefined)[],
): string | null {
  if (!/^[\p{L}_][\p{L}\p{N}_]*$/u.test(name)) return 'Use letters, digits and _, and start with a letter.';
  return usedNames.includes(name) ? 'Another instance has this name.' : null;
}
