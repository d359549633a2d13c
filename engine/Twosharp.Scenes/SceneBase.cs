using Twosharp.Devices;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>What 2D and 3D scenes have in common: time, the keyboard, tilt and sound.</summary>
public abstract class SceneBase
{
    /// <summary>The duration of one simulation step. A frame covers one or more steps.</summary>
    internal const double StepSeconds = 1.0 / 60;

    internal readonly ChangeLog ChangeLog = new();
    internal readonly HashSet<SceneNode> AnimatedNodes = [];
    private readonly HashSet<Key> pressedKeys = [];
    private Action<double>? updateHandlers;
    private Action<Key>? keyHandlers;

    private protected SceneBase(SceneNode rootNode, SceneNode cameraNode)
    {
        RootNode = rootNode;
        CameraNode = cameraNode;
        rootNode.Attach(this);
        cameraNode.Attach(this);
    }

    /// <summary>The colour behind everything.</summary>
    public Color Background
    {
        get;
        set => SetSetting(ref field, value);
    } = Colors.Navy;

    /// <summary>The colour that <see cref="Background"/> fades to at the bottom. Transparent, the default, keeps it plain.</summary>
    public Color Horizon
    {
        get;
        set => SetSetting(ref field, value);
    }

    /// <summary>Whether updates, actions and physics rest. Touches and keys still arrive.</summary>
    public bool IsPaused { get; set; }

    /// <summary>The seconds that the scene has played. It does not advance while the scene is paused or hidden.</summary>
    public double Time { get; private set; }

    /// <summary>The view that draws this scene. Put it in a layout to mix a game with labels and buttons.</summary>
    public SceneView View => field ??= new SceneView(this);

    /// <summary>How far the right edge of the device is lowered, from -1 to 1. It is 0 until <see cref="StartTiltAsync"/>.</summary>
    public double TiltX => Math.Clamp(Sensors.Accelerometer.Reading.X, -1, 1);

    /// <summary>How far the top edge of the device is lowered, from -1 to 1. It is 0 until <see cref="StartTiltAsync"/>.</summary>
    public double TiltY => Math.Clamp(Sensors.Accelerometer.Reading.Y, -1, 1);

    internal SceneNode RootNode { get; }
    internal SceneNode CameraNode { get; }
    internal bool HasChangedSettings { get; set; }
    internal PhysicsWorld Physics => CreatedPhysics ??= CreatePhysics();

    /// <summary>Null until a body is added, so that a scene without bodies never loads a physics engine.</summary>
    private protected PhysicsWorld? CreatedPhysics { get; private set; }

    /// <summary>Shows the scene as the program's screen.</summary>
    public void Show() => App.Show(View);

    /// <summary>Removes all nodes.</summary>
    public void Clear() => RootNode.Clear();

    /// <summary>Calls <paramref name="handler"/> before each frame, with the seconds since the previous one.</summary>
    /// <example><code>scene.OnUpdate(dt => ship.X += 100 * dt);</code></example>
    public void OnUpdate(Action<double> handler) => updateHandlers += handler;

    /// <summary>Calls <paramref name="handler"/> once, after <paramref name="seconds"/> of play.</summary>
    public void After(double seconds, Action handler) =>
        RootNode.Run(CommonActions.Wait(seconds), CommonActions.Call(handler));

    /// <summary>Calls <paramref name="handler"/> each time <paramref name="seconds"/> of play have passed.</summary>
    public void Every(double seconds, Action handler) =>
        RootNode.Run(CommonActions.Forever(CommonActions.Wait(seconds), CommonActions.Call(handler)));

    /// <summary>Calls <paramref name="handler"/> when a key of a hardware keyboard is pressed.</summary>
    public void OnKeyDown(Action<Key> handler) => keyHandlers += handler;

    /// <summary>Whether <paramref name="key"/> of a hardware keyboard is being held.</summary>
    public bool IsKeyDown(Key key) => pressedKeys.Contains(key);

    /// <summary>
    /// Starts measuring <see cref="TiltX"/> and <see cref="TiltY"/>. The first use in a project asks the user
    /// for permission. The result is false if the user refuses or the device has no accelerometer.
    /// </summary>
    public async Task<bool> StartTiltAsync()
    {
        try
        {
            await Sensors.Accelerometer.StartAsync();
            return true;
        }
        catch (Exception exception) when (exception is PermissionException or NotSupportedException)
        {
            return false;
        }
    }

    /// <summary>Plays <paramref name="sound"/>. Sounds are silent until the user has touched the scene.</summary>
    /// <example><code>scene.Play(Sound.Coin);</code></example>
    public void Play(Sound sound)
    {
        ArgumentNullException.ThrowIfNull(sound);
        ChangeLog.AddEffect(sound.WriteEffect);
    }

    internal void ReceiveInput(InputRecord input)
    {
        var key = (Key)input.Id;
        if (input.Kind == InputKind.KeyUp)
            pressedKeys.Remove(key);
        else if (input.Kind != InputKind.KeyDown)
            ReceiveTouch(input);
        else if (pressedKeys.Add(key))
            keyHandlers?.Invoke(key);
    }

    /// <summary>Forgets held keys and touches, whose release a new renderer would never report.</summary>
    internal virtual void ResetInput() => pressedKeys.Clear();

    /// <summary>Runs the update handlers, the actions and the physics. Returns the number of steps that passed.</summary>
    internal int Advance(int stepCount)
    {
        if (IsPaused || stepCount == 0)
            return 0;
        var seconds = stepCount * StepSeconds;
        Time += seconds;
        updateHandlers?.Invoke(seconds);
        if (AnimatedNodes.Count > 0)
        {
            var nodes = new SceneNode[AnimatedNodes.Count];
            AnimatedNodes.CopyTo(nodes);
            foreach (var node in nodes)
            {
                if (node.OwnerScene == this)
                    node.AdvanceActions(seconds);
            }
        }
        for (var step = 0; step < stepCount && !IsPaused; step++)
            CreatedPhysics?.Step();
        return stepCount;
    }

    internal virtual void WriteSettings(PropertyWriter writer)
    {
        writer.WriteUnescaped("background", Background.ToString());
        writer.WriteUnescaped("horizon", (Horizon.A == 0 ? Background : Horizon).ToString());
    }

    private protected void SetSetting<T>(ref T storage, T value)
    {
        storage = value;
        HasChangedSettings = true;
    }

    private protected abstract PhysicsWorld CreatePhysics();

    private protected abstract void ReceiveTouch(InputRecord input);
}
