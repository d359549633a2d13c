using System.Reflection;

namespace Twosharp.Runtime.Shims;

// Random numbers derive from the run's seed, so that recorded input meets the same numbers again.

public static class RandomShim
{
    public static Random Create() => new(Random.Shared.Next());

    /// <summary>Seeds the generators that libraries use too, in <c>Shuffle</c> and <c>List.randomChoice</c> for example.</summary>
    internal static void SeedSharedGenerators(int seed, ProgramLanguage language)
    {
        const BindingFlags NonPublic = BindingFlags.NonPublic | BindingFlags.Static | BindingFlags.Instance;
        var generator = Random.Shared.GetType().GetProperty("LocalRandom", NonPublic)!.GetValue(null)!;
        var state = (uint)seed;
        foreach (var field in generator.GetType().GetFields(NonPublic))
            field.SetValue(generator, state = Mix(state));
        if (language == ProgramLanguage.FSharp)
            Type.GetType("Microsoft.FSharp.Core.ThreadSafeRandom, FSharp.Core")!
                .GetProperty("random", NonPublic)!
                .SetValue(null, Random.Shared);
    }

    /// <summary>One step of a hash, so that close seeds give unrelated states.</summary>
    private static uint Mix(uint value)
    {
        value += 0x9E3779B9;
        value = (value ^ (value >> 16)) * 0x85EBCA6B;
        value = (value ^ (value >> 13)) * 0xC2B2AE35;
        return value ^ (value >> 16);
    }
}

public static class GuidShim
{
    public static Guid NewGuid()
    {
        Span<byte> bytes = stackalloc byte[16];
        Random.Shared.NextBytes(bytes);
        // The version (4) and variant bits of RFC 9562.
        bytes[6] = (byte)(bytes[6] & 0x0F | 0x40);
        bytes[8] = (byte)(bytes[8] & 0x3F | 0x80);
        return new Guid(bytes, bigEndian: true);
    }
}
