import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { FRAMEWORK_NAMES } from '@twosharp/protocol/program';

import { getComparisonKey } from '../projects/model/paths';
import type { StoredProject } from '../projects/storage/project-repository';

/** MSBuild's default globs leave out a directory whose name starts with a dot. */
export const FRAMEWORK_DIRECTORY = '.twosharp';
const TARGETS_FILE_NAME = 'Directory.Build.targets';

/** MSBuild also imports the file that has the project file's name plus this. IDEs keep personal settings there. */
export const USER_FILE_EXTENSION = '.user';

const TARGETS_COMMENT =
  "<!-- Lets this project compile against Twosharp's frameworks. A program that uses them runs only in the app. -->";

const TARGETS = `${TARGETS_COMMENT}
<Project>
  <ItemGroup>
    <Reference Remove="${FRAMEWORK_NAMES.join(';')}" />
    <Reference Include="$(MSBuildThisFileDirectory)${FRAMEWORK_DIRECTORY}/*.dll" />
  </ItemGroup>
</Project>
`;

export function isGeneratedTargets(text: string): boolean {
  return text.startsWith(TARGETS_COMMENT);
}

/**
 * Returns the files that make `dotnet build` resolve the frameworks, without a change to the project file.
 * `assemblies` maps file names to Base64.
 */
export function getFrameworkFiles(
  { record, contents }: StoredProject,
  assemblies: Record<string, string>,
): { path: string; bytes: Uint8Array }[] {
  const hasOwnTargets = contents.files.some(
    ({ path }) => getComparisonKey(path) === getComparisonKey(TARGETS_FILE_NAME),
  );
  const targetsPath = hasOwnTargets ? record.projectFileName + USER_FILE_EXTENSION : TARGETS_FILE_NAME;
  return [
    { path: targetsPath, bytes: utf8fromString(TARGETS) },
    ...Object.entries(assemblies).map(([name, base64]) => ({
      path: `${FRAMEWORK_DIRECTORY}/${name}`,
      bytes: fromBase64(base64),
    })),
  ];
}
