import type { FrameworkName, Language } from '@twosharp/protocol/program';

import {
  MODERN_CSHARP_CONDITION,
  setCompilePaths,
  setFrameworkReference,
} from '../msbuild/edit-project-file';
import { createTextContent } from './file-content';
import { getProjectFileName } from './names';
import { getSourceExtension, isCompilableIn } from './paths';
import type { FileDraft, ProjectKind } from './project';

// These compile at every language version, so that changing the version never breaks a new project.
const ENTRY_SOURCES: Record<Language, string> = {
  csharp: `using System;

class Program
{
    static void Main()
    {
        var name = "world";
        Console.WriteLine($"Hello, {name}!");
    }
}
`,
  fsharp: `[<EntryPoint>]
let main args =
    let name = "world"
    printfn "Hello, %s!" name
    0
`,
};

const LANGUAGE_PROPERTIES: Record<Language, string> = {
  csharp: `
    <ImplicitUsings Condition="${MODERN_CSHARP_CONDITION}">enable</ImplicitUsings>
    <Nullable Condition="${MODERN_CSHARP_CONDITION}">enable</Nullable>`,
  fsharp: '',
};

export function createEntryFile(language: Language, kind: ProjectKind): FileDraft {
  const isScript = kind === 'script';
  return {
    path: (isScript ? 'Main' : 'Program') + getSourceExtension({ language, kind }),
    ...createTextContent(isScript ? '' : ENTRY_SOURCES[language]),
  };
}

/** Creates the project file of a console program that compiles the sources among `paths`, in that order. */
export function createProjectFile(
  name: string,
  language: Language,
  paths: string[],
  references: FrameworkName[] = [],
): FileDraft {
  const template = `<Project Sdk="Microsoft.NET.Sdk">
  <PropertyGroup>
    <OutputType>Exe</OutputType>
    <TargetFramework>net10.0</TargetFramework>
    <LangVersion>latest</LangVersion>${LANGUAGE_PROPERTIES[language]}
  </PropertyGroup>
</Project>
`;
  const compilePaths = paths.filter((path) => isCompilableIn(path, { language, kind: 'project' }));
  const source = references.reduce(
    (text, framework) => setFrameworkReference(text, framework, true),
    setCompilePaths({ source: template, language, paths }, compilePaths),
  );
  return { path: getProjectFileName(name, language), ...createTextContent(source) };
}
