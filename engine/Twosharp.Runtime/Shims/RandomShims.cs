namespace Twosharp.Runtime.Shims;

// Random numbers derive from the run's seed, so that recorded input meets the same numbers again.

public static class RandomShim
{
    public static Random Create() => new(Run.Current.SeedSource.Next());

    public static Random GetShared() => Run.Current.SeedSource;
}

public static class GuidShim
{
    public static Guid NewGuid()
    {
        Span<byte> bytes = stackalloc byte[16];
        Run.Current.SeedSource.NextBytes(bytes);
        // The version (4) and variant bits of RFC 9562.
        bytes[6] = (byte)(bytes[6] & 0x0F | 0x40);
        bytes[8] = (byte)(bytes[8] & 0x3F | 0x80);
        return new Guid(bytes, bigEndian: true);
    }
}
