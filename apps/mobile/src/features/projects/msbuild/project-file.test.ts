import { evaluateCondition } from './conditions';
import { renameItems, setCompilePaths, setFrameworkReference, setLangVersion } from './edit-project-file';
import { readProjectFile } from './read-project-file';

const createSdkProject = (body: string) => `<Project Sdk="Microsoft.NET.Sdk">${body}</Project>`;
const readCSharp = (source: string, paths = []) => readProjectFile({ source, language: 'csharp', paths });

const LEGACY_PROJECT = `<?xml version="1.0" encoding="utf-8"?>
<Project ToolsVersion='15.0' xmlns="http://schemas.microsoft.com/developer/msbuild/2003">
  <!-- A comment with <markup> -->
  <PropertyGroup>
    <Configuration Condition=" '$(Configuration)' == '' ">Debug</Configuration>
    <OutputType>Exe</OutputType>
    <Custom attribute = 'a > b'><![CDATA[ <raw> ]]>&#169;</Custom>
  </PropertyGroup>
  <PropertyGroup Condition=" '$(Configuration)|$(Platform)' == 'Debug|AnyCPU' ">
    <DefineConstants>DEBUG;TRACE</DefineConstants>
    <AllowUnsafeBlocks>True</AllowUnsafeBlocks>
  </PropertyGroup>
  <PropertyGroup Condition=" '$(Configuration)|$(Platform)' == 'Release|AnyCPU' ">
    <DefineConstants>RELEASE</DefineConstants>
  </PropertyGroup>
  <ItemGroup>
    <Reference Include="System.Xml" />
    <Compile Include="Program.cs" />
    <Compile Include="Models\\Item.cs">
      <SubType>Code</SubType>
    </Compile>
  </ItemGroup>
  <Import Project="$(MSBuildToolsPath)\\Microsoft.CSharp.targets" />
</Project>
`;
const LEGACY_INPUT = {
  source: LEGACY_PROJECT,
  language: 'csharp',
  paths: ['Program.cs', 'models/item.cs', 'Unlisted.cs'],
} as const;

describe('reading', () => {
  test('a legacy project compiles only its listed files, with the Debug settings', () => {
    expect(readProjectFile(LEGACY_INPUT)).toMatchObject({
      compilePaths: ['Program.cs', 'models/item.cs'],
      options: { outputKind: 'executable', defineConstants: ['DEBUG', 'TRACE'], allowUnsafeBlocks: true },
      problems: [],
    });
  });

  test.each([
    ['', ['A.cs', 'Old/B.cs', 'Old/Deep/C.CS']],
    ['<ItemGroup><Compile Remove="old\\**" /></ItemGroup>', ['A.cs']],
    ['<ItemGroup><Compile Remove="**/?.cs" /><Compile Include="Old/*.cs" /></ItemGroup>', ['Old/B.cs']],
    [
      '<PropertyGroup><EnableDefaultCompileItems>false</EnableDefaultCompileItems></PropertyGroup>' +
        '<ItemGroup><Compile Include="Old/**/*.cs" Exclude="Old/B.cs" /></ItemGroup>',
      ['Old/Deep/C.CS'],
    ],
  ])('an SDK project with %j compiles %j', (body, expected) => {
    const paths = ['A.cs', 'Old/B.cs', 'Old/Deep/C.CS', 'build.csx', 'data.txt'];
    expect(readCSharp(createSdkProject(body), paths).compilePaths).toEqual(expected);
  });

  test('a project without an output type is a library without implicit usings', () => {
    expect(readCSharp(createSdkProject('')).options).toMatchObject({
      outputKind: 'library',
      implicitUsings: false,
      nullable: 'disable',
    });
  });

  test.each([
    ['ISO-2', '6'],
    ['6', '6'],
    ['7.1', '7'],
    ['10.0', 'latest'],
    ['preview', 'latest'],
  ])('LangVersion %s is %s', (value, expected) => {
    const source = createSdkProject(`<PropertyGroup><LangVersion>${value}</LangVersion></PropertyGroup>`);
    expect(readCSharp(source).langVersion).toBe(expected);
  });

  test('Directory.Build.props supplies properties that the project extends', () => {
    const { options } = readProjectFile({
      source: createSdkProject(
        '<PropertyGroup><DefineConstants>$(DefineConstants);B</DefineConstants></PropertyGroup>',
      ),
      sharedSource:
        '<Project><PropertyGroup><Nullable>enable</Nullable><DefineConstants>A</DefineConstants></PropertyGroup></Project>',
      language: 'csharp',
      paths: [],
    });
    expect(options).toMatchObject({ nullable: 'enable', defineConstants: ['A', 'B'] });
  });

  test('what cannot be honoured is reported by name and line', () => {
    const { problems, references } = readCSharp(
      createSdkProject(`<ItemGroup>
        <PackageReference Include="Newtonsoft.Json" Version="13.0.3" />
        <Reference Include="Twosharp.UI, Version=1.0.0.0" />
        <Compile Include="..\\Shared.cs;Gone.cs" />
      </ItemGroup>`),
    );

    expect(references).toEqual(['Twosharp.UI']);
    expect(problems).toMatchObject([
      { line: 2, message: expect.stringContaining('Newtonsoft.Json') },
      { line: 4, message: expect.stringMatching(/Shared\.cs is outside/) },
      { line: 4, message: expect.stringMatching(/Gone\.cs .* missing/) },
    ]);
  });

  test.each([
    ['<Project>\n<PropertyGroup>\n</Project>', /line \d.*PropertyGroup/],
    ['<Project Sdk=unquoted />', /line 1/],
    ['<!DOCTYPE Project [<!ENTITY a "b">]><Project>&a;</Project>', /entity/],
    ['<html />', /<html>/],
    ['', /root/],
    [`<Project>${'<a>'.repeat(100)}${'</a>'.repeat(100)}</Project>`, /nested/],
  ])('malformed XML %# is refused with its cause', (source, cause) => {
    expect(() => readCSharp(source)).toThrow(cause);
  });

  test('a property that doubles itself stays bounded', () => {
    const body = `<PropertyGroup><DefineConstants>A;</DefineConstants>${'<DefineConstants>$(DefineConstants)$(DefineConstants)</DefineConstants>'.repeat(60)}</PropertyGroup>`;
    expect(readCSharp(createSdkProject(body)).options.defineConstants.length).toBeLessThan(100_000);
  });

  test.each([
    ["'a' == 'A' And ('' != '' or true)", true],
    ["!Exists('x.props')", true],
    ["'a' == 'b' or 'b' == 'c'", false],
    ["!('6' != '6' and '6' != '7.3')", true],
  ])('the condition %s is %s', (condition, expected) => {
    expect(evaluateCondition(condition)).toBe(expected);
  });
});

describe('editing', () => {
  test('a rename changes one attribute and keeps its separators', () => {
    expect(renameItems(LEGACY_PROJECT, new Map([['models/item.cs', 'R&D/A;B.cs']]))).toBe(
      LEGACY_PROJECT.replace('Models\\Item.cs', 'R&amp;D\\A%3BB.cs'),
    );
  });

  test('a deletion removes the item with its metadata and its lines', () => {
    expect(renameItems(LEGACY_PROJECT, new Map([['Models/Item.cs', null]]))).toBe(
      LEGACY_PROJECT.replace(/ {4}<Compile Include="Models[^]*<\/Compile>\n/, ''),
    );
  });

  test('a file added to a legacy project is listed with the indentation of its siblings', () => {
    expect(setCompilePaths(LEGACY_INPUT, [...LEGACY_INPUT.paths])).toBe(
      LEGACY_PROJECT.replace('</Compile>\n', '</Compile>\n    <Compile Include="Unlisted.cs" />\n'),
    );
  });

  test('adding and removing a framework restores the text', () => {
    const added = setFrameworkReference(LEGACY_PROJECT, 'Twosharp.Game2D', true);

    expect(readCSharp(added).references).toEqual(['Twosharp.Game2D']);
    expect(setFrameworkReference(added, 'Twosharp.Game2D', false)).toBe(LEGACY_PROJECT);
  });

  test.each([
    ['<PropertyGroup><Nullable>enable</Nullable><ImplicitUsings>enable</ImplicitUsings></PropertyGroup>'],
    [
      '<PropertyGroup><Nullable>enable</Nullable><ImplicitUsings>true</ImplicitUsings><LangVersion /></PropertyGroup>',
    ],
  ])('C# 6 suspends the features that it rejects, and Latest brings them back (%#)', (body) => {
    const setVersion = (source, version) =>
      setLangVersion({ source, language: 'csharp', paths: [] }, version);
    const lowered = setVersion(createSdkProject(body), '6');

    expect(readCSharp(lowered)).toMatchObject({
      langVersion: '6',
      options: { nullable: 'disable', implicitUsings: false },
    });
    expect(readCSharp(setVersion(lowered, 'latest')).options).toMatchObject({
      nullable: 'enable',
      implicitUsings: true,
    });
  });

  test.each([
    ['<Compile Include="A.fs" /><!-- Kept --><Compile Include="B.fs" Link="x" /><Compile Include="C.fs" />'],
    ['<Compile Include="*.fs" />'],
    ['<Compile Include="A.fs;B.fs" /><Compile Include="C.fs" />'],
  ])('F# files can be put in any order, starting from %s', (items) => {
    let input = {
      source: createSdkProject(`<ItemGroup>${items}</ItemGroup>`),
      language: 'fsharp',
      paths: ['A.fs', 'B.fs', 'C.fs'],
    };
    for (const order of [
      ['C.fs', 'B.fs', 'A.fs'],
      ['B.fs', 'C.fs', 'A.fs'],
    ]) {
      input = { ...input, source: setCompilePaths(input, order) };
      expect(readProjectFile(input).compilePaths).toEqual(order);
    }
  });

  test('choosing F# 4 and then Latest restores the text', () => {
    const source = createSdkProject('\n<PropertyGroup>\n  <OutputType>Exe</OutputType>\n</PropertyGroup>');
    const input = { source, language: 'fsharp', paths: [] };
    const lowered = { ...input, source: setLangVersion(input, '4') };

    expect(readProjectFile(lowered).langVersion).toBe('4');
    expect(setLangVersion(lowered, 'latest')).toBe(source);
  });
});
