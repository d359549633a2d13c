using System.Numerics;
using Twosharp.Hosting;

namespace Twosharp.Devices;

/// <summary>How the device is held and moved.</summary>
/// <param name="Gravity">The direction of the ground, in g.</param>
/// <param name="Acceleration">The acceleration without gravity, in g, with the accelerometer's signs.</param>
public readonly record struct MotionReading(Vector3 Gravity, Vector3 Acceleration)
{
    /// <summary>The angle in degrees by which the top of the screen is raised. It is 0 when the device lies flat.</summary>
    public double Pitch =>
        double.RadiansToDegrees(Math.Atan2(-Gravity.Y, double.Hypot(Gravity.X, Gravity.Z)));

    /// <summary>The angle in degrees by which the right of the screen is lowered. It is 0 when the device lies flat.</summary>
    public double Roll => double.RadiansToDegrees(Math.Atan2(Gravity.X, double.Hypot(Gravity.Y, Gravity.Z)));
}

/// <summary>
/// The device's motion sensors. On every device and in every screen rotation, X points to the right of
/// the screen, Y to its top, and Z out of it.
/// </summary>
public static class Sensors
{
    /// <summary>
    /// Measures gravity and movement, in g. At rest the reading points at the ground: it is (0, 0, -1) when
    /// the device lies flat, and X grows as the right edge is lowered.
    /// </summary>
    /// <example><code>Sensors.Accelerometer.Start(tilt => label.Text = $"{tilt.X:F2}");</code></example>
    public static Sensor<Vector3> Accelerometer => State.Accelerometer;

    /// <summary>Measures how fast the device turns around each axis, in radians per second.</summary>
    public static Sensor<Vector3> Gyroscope => State.Gyroscope;

    /// <summary>Measures the magnetic field, in microteslas.</summary>
    public static Sensor<Vector3> Magnetometer => State.Magnetometer;

    /// <summary>Combines the other sensors to separate gravity from movement.</summary>
    public static Sensor<MotionReading> Motion => State.Motion;

    private static SensorState State => ProgramRun.Current.GetState<SensorState>();

    private static Vector3 ReadVector(double[] values, int offset) =>
        new((float)values[offset], (float)values[offset + 1], (float)values[offset + 2]);

    private sealed class SensorState
    {
        public Sensor<Vector3> Accelerometer => field ??= CreateVectorSensor("accelerometer");
        public Sensor<Vector3> Gyroscope => field ??= CreateVectorSensor("gyroscope");
        public Sensor<Vector3> Magnetometer => field ??= CreateVectorSensor("magnetometer");
        public Sensor<MotionReading> Motion =>
            field ??= new("motion", values => new MotionReading(
                ReadVector(values, 0),
                ReadVector(values, 3)
            ));

        private static Sensor<Vector3> CreateVectorSensor(string name) =>
            new(name, values => ReadVector(values, 0));
    }
}
