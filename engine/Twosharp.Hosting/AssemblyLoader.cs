using System.Reflection;
using System.Runtime.Loader;

namespace Twosharp.Hosting;

/// <summary>Makes all of the engine's own loads, so that the runner can tell them from a program's.</summary>
internal static class AssemblyLoader
{
    public static bool IsLoading { get; private set; }

    public static Assembly Load(AssemblyLoadContext context, Stream image)
    {
        var wasLoading = IsLoading;
        IsLoading = true;
        try
        {
            return context.LoadFromStream(image);
        }
        finally
        {
            IsLoading = wasLoading;
        }
    }
}
