namespace Twosharp.Compiler.CSharp;

/// <summary>The .NET side of the C# compiler's worker.</summary>
public sealed class CSharpWorkerService() : CompilerWorkerService(new CSharpCompiler());
