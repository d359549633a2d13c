using System.Numerics;
using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>The renderer's request for one frame. <c>encodeTick</c> in the protocol package writes it.</summary>
/// <param name="Id">Returned in the frame.</param>
/// <param name="Revision">The revision of the last frame that the renderer applied, or 0.</param>
/// <param name="StepCount">The number of simulation steps since the previous tick.</param>
/// <param name="Inputs">The touches and keys since the previous tick.</param>
internal sealed record Tick(int Id, int Revision, int StepCount, InputRecord[] Inputs)
{
    private const int HeaderLength = 3;
    private const int InputLength = 11;

    public static Tick Parse(string payload)
    {
        var numbers = EventValue.ParseNumbers(payload);
        var inputs = new InputRecord[(numbers.Length - HeaderLength) / InputLength];
        for (var index = 0; index < inputs.Length; index++)
        {
            var values = numbers.AsSpan(HeaderLength + index * InputLength, InputLength);
            inputs[index] = new InputRecord(
                (InputKind)values[0],
                (int)values[1],
                (int)values[2],
                values[3],
                values[4],
                new Vector3((float)values[5], (float)values[6], (float)values[7]),
                new Vector3((float)values[8], (float)values[9], (float)values[10])
            );
        }
        return new Tick((int)numbers[0], (int)numbers[1], (int)numbers[2], inputs);
    }
}

internal enum InputKind
{
    TouchDown,
    TouchMove,
    TouchUp,
    Tap,
    KeyDown,
    KeyUp,
}

/// <summary>One touch or key event. For a key, <paramref name="Id"/> is its code.</summary>
internal sealed record InputRecord(
    InputKind Kind,
    int Id,
    int NodeId,
    double X,
    double Y,
    Vector3 Point,
    Vector3 Direction
);
