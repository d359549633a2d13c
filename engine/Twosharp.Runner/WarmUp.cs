using Microsoft.FSharp.Collections;
using Microsoft.FSharp.Core;
using Twosharp.Runtime;
using Twosharp.Runtime.Formatting;

namespace Twosharp.Runner;

/// <summary>Loads and prepares the code that nearly every run needs, while the compiler is still starting.</summary>
internal static class WarmUp
{
    public static void Exercise(ProgramLanguage language)
    {
        object[] values =
        [
            1.5,
            "text",
            (1, 'c'),
            new List<int> { 1 },
            new Dictionary<string, int> { ["key"] = 1 },
        ];
        ValueFormatter.Format(values.Where(value => value is not null).ToArray(), language, 80);
        if (language == ProgramLanguage.FSharp)
            ExerciseFSharp();
        Run.PrepareProcess();
    }

    private static void ExerciseFSharp()
    {
        var format = new PrintfFormat<
            FSharpFunc<int, FSharpFunc<string, string>>,
            Unit,
            string,
            string,
            Tuple<int, string>
        >("%d %s");
        var text = PrintfModule.PrintFormatToStringThen(format).Invoke(1).Invoke("text");
        ValueFormatter.Format(
            ListModule.OfArray([FSharpOption<string>.Some(text)]),
            ProgramLanguage.FSharp,
            80
        );
    }
}
