using System.Runtime.InteropServices;
using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>Writes a scene's changes as a frame. <c>scene.ts</c> in the protocol package defines the format.</summary>
internal sealed class FrameWriter(SceneBase scene)
{
    /// <summary>A header, a position, a quaternion, a scale, an opacity and a colour.</summary>
    private const int MaximumValuesPerNode = 14;

    /// <summary>A header packs a node id above the flags of <see cref="NodeChanges.Numbers"/>.</summary>
    private const int ValueFlagRange = (int)NodeChanges.Numbers + 1;

    private readonly ChangeLog changeLog = scene.ChangeLog;
    private readonly Dictionary<Texture, int> textureIds = [];
    private readonly List<Texture> newTextures = [];
    private float[] values = [];
    private int revision;

    /// <summary>Whether a renderer at <paramref name="rendererRevision"/> has applied every frame so far.</summary>
    public bool IsCurrent(int rendererRevision) => revision != 0 && rendererRevision == revision;

    public string WriteFrame(int tickId, int stepCount, bool isRendererCurrent)
    {
        var isFull = !isRendererCurrent || changeLog.HasOverflowed;
        if (isFull)
        {
            changeLog.DiscardNodeChanges();
            textureIds.Clear();
            MarkTreeChanged(scene.RootNode);
            MarkTreeChanged(scene.CameraNode);
        }

        var writer = new PropertyWriter();
        writer.WriteUnescaped("type", "frame");
        writer.Write("tickId", tickId);
        writer.Write("revision", ++revision);
        writer.Write("stepCount", stepCount);
        if (isFull)
            writer.Write("isFull", true);
        if (isFull || scene.HasChangedSettings)
        {
            writer.StartObject("settings");
            scene.WriteSettings(writer);
            writer.EndObject();
        }
        WriteNodes(writer);
        WriteArray(writer, "removedIds", changeLog.RemovedIds, id => writer.Write(null, id));
        WriteArray(writer, "textures", newTextures, texture => writer.WriteUnescaped(null, texture.Source));
        WriteArray(writer, "effects", changeLog.Effects, writeEffect => WriteObject(writer, writeEffect));
        newTextures.Clear();
        scene.HasChangedSettings = false;
        changeLog.CompleteFrame();

        var frame = writer.ToString();
        return frame.Length <= SceneLimits.FrameLength
            ? frame
            : throw new InvalidOperationException(
                $"The scene's meshes and images take {frame.Length} bytes; the limit is {SceneLimits.FrameLength}."
            );
    }

    /// <summary>Returns the index of <paramref name="texture"/> in the renderer's list, and sends it if it is new.</summary>
    public int GetTextureId(Texture texture)
    {
        if (textureIds.TryGetValue(texture, out var id))
            return id;
        if (textureIds.Count == SceneLimits.TextureCount)
            throw new InvalidOperationException(
                $"A scene uses at most {SceneLimits.TextureCount} textures. Create each once and share it between nodes."
            );
        newTextures.Add(texture);
        return textureIds[texture] = textureIds.Count;
    }

    public static string EncodeBase64<T>(ReadOnlySpan<T> items)
        where T : struct => Convert.ToBase64String(MemoryMarshal.AsBytes(items));

    private static void MarkTreeChanged(SceneNode node)
    {
        node.MarkChanged(NodeChanges.All);
        for (var index = 0; index < node.ChildNodes?.Count; index++)
            MarkTreeChanged(node.ChildNodes[index]);
    }

    private static void WriteArray<T>(PropertyWriter writer, string name, List<T> items, Action<T> writeItem)
    {
        if (items.Count == 0)
            return;
        writer.StartArray(name);
        items.ForEach(writeItem);
        writer.EndArray();
    }

    private static void WriteObject(PropertyWriter writer, Action<PropertyWriter> writeProperties)
    {
        writer.StartObject(null);
        writeProperties(writer);
        writer.EndObject();
    }

    private void WriteNodes(PropertyWriter writer)
    {
        var nodes = CollectionsMarshal.AsSpan(changeLog.ChangedNodes);
        if (nodes.IsEmpty)
            return;
        if (values.Length < nodes.Length * MaximumValuesPerNode)
            values = new float[nodes.Length * MaximumValuesPerNode * 2];

        var valueCount = 0;
        writer.StartArray("nodes");
        foreach (var node in nodes)
        {
            if (node is null)
                continue;
            if ((node.Changes & NodeChanges.Appearance) != 0)
                WriteAppearance(writer, node);
            if ((node.Changes & NodeChanges.Numbers) != 0)
                valueCount = WriteNumbers(node, valueCount);
            node.Changes = NodeChanges.None;
        }
        writer.EndArray();
        writer.WriteUnescaped("values", EncodeBase64<float>(values.AsSpan(0, valueCount)));
    }

    private void WriteAppearance(PropertyWriter writer, SceneNode node)
    {
        writer.StartObject(null);
        writer.Write("id", node.Id);
        writer.Write("parentId", node.ParentNode?.Id ?? 0);
        writer.WriteUnescaped("kind", node.Kind);
        node.WriteAppearance(writer, this);
        writer.EndObject();
    }

    private int WriteNumbers(SceneNode node, int index)
    {
        var changes = node.Changes & NodeChanges.Numbers;
        values[index++] = node.Id * ValueFlagRange + (int)changes;
        index = node.WriteTransform(values, index, changes);
        if ((changes & NodeChanges.Opacity) != 0)
            values[index++] = node.IsVisible ? (float)node.Opacity : 0;
        if ((changes & NodeChanges.Color) != 0)
        {
            var color = node.color;
            values[index++] = color.R << 16 | color.G << 8 | color.B;
            values[index++] = color.A;
        }
        return index;
    }
}
