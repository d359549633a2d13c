namespace Twosharp.Runtime;

public enum ProgramLanguage
{
    CSharp,
    FSharp,
}
