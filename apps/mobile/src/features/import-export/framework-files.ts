import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { FRAMEWORK_NAMES } from '@twosharp/protocol/program';

/** MSBuild's default globs leave out a directory whose name starts with a dot. */
export const FRAMEWORK_DIRECTORY = '.twosharp';
export const TARGETS_FILE_NAME = 'Directory.Build.targets';

const TARGETS = `<!-- Lets this project compile against Twosharp's frameworks. A program that uses them runs only in the app. -->
<Project>
  <ItemGroup>
    <Reference Remove="${FRAMEWORK_NAMES.join(';')}" />
    <Reference Include="$(MSBuildThisFileDirectory)${FRAMEWORK_DIRECTORY}/*.dll" />
  </ItemGroup>
</Project>
`;

/**
 * Returns the files that make `dotnet build` resolve the frameworks, without a change to the project file.
 * `assemblies` maps file names to Base64.
 */
export function getFrameworkFiles(assemblies: Record<string, string>): { path: string; bytes: Uint8Array }[] {
  return [
    { path: TARGETS_FILE_NAME, bytes: utf8fromString(TARGETS) },
    ...Object.entries(assemblies).map(([name, base64]) => ({
      path: `${FRAMEWORK_DIRECTORY}/${name}`,
      bytes: fromBase64(base64),
    })),
  ];
}
