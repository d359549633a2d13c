import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';

import { applyViewPatch } from '@twosharp/protocol/view-tree';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';
import { answerDeviceCalls, ProgramScreen } from './support/program-screen';

const engine = createSharedEngine();

const references = ['Twosharp.NativeUI', 'Twosharp.Drawing', 'Twosharp.Devices'];
const usings = [...references, 'Twosharp.UI'].map((name) => `using ${name};`).join(' ');

const openScript = (code) =>
  ProgramScreen.open(engine, createCSharpScript(`${usings} ${code}`, { references }));
const getShapes = (screen) => screen.findAll('canvasLayer').flatMap((layer) => layer.properties.shapes);
const replyToDevices = (reply) => onTestFinished(answerDeviceCalls(engine, reply));

describe('Twosharp.UI', () => {
  test('sends all changes of one turn as one patch, with only the changed views', async () => {
    const screen = await openScript(`
      var first = new Label("a"); var second = new Label("b");
      App.Show(new VerticalStackLayout(first, second, new Button("Go", () => { first.Text = "x"; first.Text = "y"; })));`);
    await screen.tap('Go');
    expect(screen.labels).toEqual(['y', 'b']);
    expect(screen.patches).toHaveLength(2);
    expect(JSON.parse(screen.patches[1]).views).toHaveLength(1);
  });

  test('keeps text and numbers intact in any culture', async () => {
    const screen = await openScript(`
      var culture = (System.Globalization.CultureInfo)System.Globalization.CultureInfo.InvariantCulture.Clone();
      culture.NumberFormat.NumberDecimalSeparator = ","; culture.NumberFormat.NegativeSign = "~";
      System.Globalization.CultureInfo.CurrentCulture = culture;
      App.Show(new Label("\\"a\\\\\\n한😀\\uD800") { TranslationX = -1.5, TranslationY = -2, Rotation = double.NaN });`);
    expect(screen.labels).toEqual(['"a\\\n한😀\uD800']);
    expect(screen.find('label').style).toEqual({ translationX: -1.5, translationY: -2, rotation: 0 });
  });

  test('acknowledges typed text, also when the program rewrites it', async () => {
    const screen = await openScript(`
      var entry = new Entry(); entry.TextChanged += (_, text) => entry.Text = text.ToUpper(); App.Show(entry);`);
    await screen.send(screen.find('entry'), 'text', 'two words', 7);
    expect(screen.find('entry')).toMatchObject({ sequence: 7, properties: { text: 'TWO WORDS' } });
  });

  test('crashes at the line of an exception in a handler', async () => {
    const screen = await openScript(`App.Show(new Button("Go", () =>
      {
        throw new InvalidOperationException("No luck");
      }));`);
    await screen.tap('Go');
    expect(screen.result.runState).toMatchObject({
      state: 'crashed',
      line: 3,
      error: expect.stringContaining('No luck'),
    });
  });

  test('moves a view that is added to a second layout', async () => {
    const screen = await openScript(`
      var label = new Label("a"); var first = new Card(label); var second = new Card();
      App.Show(new VerticalStackLayout(first, second, new Button("Move", () => second.Add(label))));`);
    await screen.tap('Move');
    expect(screen.findAll('stack').map(({ childIds }) => childIds.length)).toEqual([3, 0, 1]);
  });

  test('refuses to put a layout inside itself', async () => {
    const screen = await openScript('var inner = new Card(); var outer = new Card(inner); inner.Add(outer);');
    expect(screen.result.runState.error).toContain('A Card cannot be inside itself.');
  });

  test('creates only the requested rows of a long list', async () => {
    const screen = await openScript('App.Show(new ListView<int>(Enumerable.Range(0, 10_000)));');
    const list = screen.find('list');
    expect(list.properties.itemCount).toBe(10_000);
    expect(screen.labels).toHaveLength(24);
    for (const [range, expected] of [
      ['5000 3', ['5000', '5001', '5002']],
      ['4999 3', ['4999', '5000', '5001']],
      ['9999 2', ['9998', '9999']],
    ]) {
      await screen.send(list, 'range', range);
      expect(screen.labels).toEqual(expected);
    }
  });

  test('follows an ObservableCollection, and reports the tapped item', async () => {
    const screen = await openScript(`
      var names = new System.Collections.ObjectModel.ObservableCollection<string> { "Ann", "Bo" };
      var list = new ListView<string>(names); list.ItemTapped += (_, name) => names.Remove(name); App.Show(list);`);
    await screen.send(screen.find('list'), 'itemTap', 0);
    expect(screen.labels).toEqual(['Bo']);
  });

  test('refuses an endless list', async () => {
    const screen = await openScript(`
      IEnumerable<int> CountForever() { while (true) yield return 1; }
      App.Show(new ListView<int>(CountForever()));`);
    expect(screen.result.runState.error).toContain('at most 100000 items');
  });

  test('pushes and pops pages, but never the first one', async () => {
    const screen = await openScript(
      'App.Show(new Label("first")); App.Pop(); App.Push(new Label("second"));',
    );
    expect(screen.labels).toEqual(['first', 'second']);
    await screen.send(screen.find('window'), 'back');
    expect(screen.labels).toEqual(['first']);
  });

  test('completes an alert with the tapped button', async () => {
    const screen = await openScript(`
      var label = new Label();
      App.Show(new Card(label, new Button("Ask", async () => label.Text = $"{await App.DisplayAlertAsync("Sure?", "", "Yes", "No")}")));`);
    await screen.tap('Ask');
    await screen.send(screen.find('dialog'), 'answer', 1);
    await expect.poll(() => screen.labels, { timeout: 30_000 }).toEqual(['False']);
    expect(screen.findAll('dialog')).toEqual([]);
  });

  test('crashes on an exception in a timer', async () => {
    const screen = await openScript(`
      var count = 0; App.StartTimer(TimeSpan.Zero, () => { if (++count == 3) throw new Exception($"Tick {count}"); });`);
    await expect.poll(() => screen.result.runState.error, { timeout: 30_000 }).toContain('Tick 3');
  });

  test('merges a flood of changes, and still sends the last one', async () => {
    const screen = await openScript(`
      var label = new Label(); App.Show(label);
      for (var index = 1; index <= 3000; index++) { label.Text = $"{index}"; Thread.Sleep(0); await Task.Yield(); }`);
    await expect.poll(() => screen.labels, { timeout: 30_000 }).toEqual(['3000']);
    expect(screen.patches.length).toBeLessThan(3000);
  });

  test('converts colours', async () => {
    const screen = await openScript(`
      Console.Write($"{Color.FromHsl(-240, 1, 0.5)} {Color.FromHex("#f80")} {Colors.Black.WithAlpha(0.5)}");
      App.Show(new Label { TextColor = Color.Adaptive(Colors.Black, Colors.White) });`);
    expect(screen.result.output).toBe('#00FF00 #FF8800 #00000080');
    expect(screen.find('label').properties.textColor).toBe('#000000FF#FFFFFFFF');
  });

  test("takes a slider's limits from an initializer, and keeps its value between them", async () => {
    const screen = await openScript('App.Show(new Slider { Minimum = 10, Maximum = 30 });');
    expect(screen.find('slider').properties).toMatchObject({ minimum: 10, maximum: 30, value: 10 });
  });

  test('mixes both variants of adaptive colours', async () => {
    const screen = await openScript(
      'App.Show(new Label { TextColor = Color.Lerp(Color.Adaptive("#000", "#888"), "#222", 0.5) });',
    );
    expect(screen.find('label').properties.textColor).toBe('#111111FF#555555FF');
  });

  test('previews a view that is not on screen, without showing it', async () => {
    const screen = await openScript('Console.Write(new Card(new Label("Hi")).CreatePreview());');
    const types = [...applyViewPatch(null, screen.result.output).nodes.values()].map(({ type }) => type);
    expect(types).toEqual(['stack', 'label']);
    expect(screen.patches).toEqual([]);
  });
});

describe('Twosharp.NativeUI', () => {
  test('receives dates, times, choices and menu commands', async () => {
    const screen = await openScript(`
      var date = new DatePicker(); var time = new TimePicker(); var size = new NativePicker("S", "M"); var label = new Label();
      var show = new MenuItem("Show", () => label.Text = $"{date.Date + time.Time:s} {size.SelectedItem}");
      App.Show(new Card(date, time, size, label, new Menu("More", show)));`);
    await screen.send(screen.find('datePicker'), 'date', '2024 2 29', 1);
    await screen.send(screen.find('timePicker'), 'time', '23 5', 2);
    await screen.send(screen.find('nativePicker'), 'select', 1, 3);
    await screen.send(screen.find('menu'), 'command', 0);
    expect(screen.labels).toEqual(['2024-02-29T23:05:00 M']);
  });
});

describe('Twosharp.Drawing', () => {
  test('merges the lines of a turtle into one shape', async () => {
    const screen = await openScript(`
      var canvas = new Canvas(100, 100); var turtle = new Turtle(canvas);
      turtle.Forward(10); turtle.Right(90); turtle.Forward(60.5); App.Show(canvas);`);
    expect(getShapes(screen).map(({ path }) => path)).toEqual(['M50 50L50 40L110.5 40']);
  });

  test('sends only the last layer for a stroke on a large drawing, in canvas coordinates', async () => {
    const screen = await openScript(`
      var canvas = new Canvas(100, 100);
      for (var index = 0; index < 2000; index++) canvas.FillCircle(index, 0, 1);
      canvas.Tapped += (_, point) => canvas.DrawLine(default, point); App.Show(canvas);`);
    await screen.send(screen.find('canvas'), 'tap', '150 100 400 200');
    expect(getShapes(screen).at(-1).path).toBe('M0 0L25 50');
    expect(screen.patches[1].length).toBeLessThan(screen.patches[0].length / 20);
  });

  test('restores transforms', async () => {
    const screen = await openScript(`
      var canvas = new Canvas(9, 9); canvas.TranslateBy(3, 4); canvas.SaveState(); canvas.ScaleBy(2, 2);
      canvas.DrawLine(0, 0, 1, 1); canvas.RestoreState(); canvas.DrawLine(0, 0, 1, 1); App.Show(canvas);`);
    expect(getShapes(screen).map(({ attributes }) => attributes.transform)).toEqual([
      [2, 0, 0, 2, 3, 4],
      [1, 0, 0, 1, 3, 4],
    ]);
  });

  test.each([
    ['bars', 'AddBars(["a", "b"], [1500, 4000])', ['0', '1k', '2k', '3k', '4k', 'a', 'b']],
    [
      'a line with a gap',
      'AddLine([0, double.NaN, 0.4])',
      ['0', '0.1', '0.2', '0.3', '0.4', '0', '0.5', '1', '1.5', '2'],
    ],
    ['no data', 'Clear()', ['0', '0.2', '0.4', '0.6', '0.8', '1', '0', '0.2', '0.4', '0.6', '0.8', '1']],
  ])('labels the axes of a plot with %s', async (_name, call, expected) => {
    const screen = await openScript(`App.Show(new Plot().${call});`);
    expect(getShapes(screen).flatMap(({ attributes }) => attributes.text ?? [])).toEqual(expected);
  });

  test('encodes a bitmap as a PNG, and again after it changes', async () => {
    const screen = await openScript(`
      var bitmap = new Bitmap(2, 1, (x, y) => new Color(x, 2, 3));
      App.Show(new Card(new Image(bitmap), new Button("Paint", () => bitmap[0, 0] = Colors.White)));`);
    await screen.tap('Paint');
    const png = Buffer.from(screen.find('image').properties.uri.split(',')[1], 'base64');
    const rows = inflateSync(png.subarray(png.indexOf('IDAT') + 4));
    expect([...rows]).toEqual([0, 255, 255, 255, 255, 1, 2, 3, 255]);
    expect(png.subarray(-8).toString('hex')).toBe('49454e44ae426082');
  });

  test('loads an image of the project, and names a file that is not one', async () => {
    const icon = readFileSync('apps/mobile/assets/mark-dark.png');
    const code = `${usings} var bitmap = Bitmap.Load("icon.png"); Console.Write($"{bitmap.Width} {bitmap[0, 0].A}"); Bitmap.Load("notes.txt");`;
    const result = await engine.run({
      references,
      files: [
        { path: 'Main.csx', content: code },
        { path: 'icon.png', content: icon.toString('base64'), encoding: 'base64' },
        { path: 'notes.txt', content: 'Not an image' },
      ],
    });
    expect(result.output).toMatch(new RegExp(`^${icon.readUInt32BE(16)} 0`));
    expect(result.runState.error).toContain('"notes.txt" is not a PNG, JPEG, GIF or BMP image.');
  });
});

describe('Twosharp.Devices', () => {
  test('delivers and acknowledges sensor readings', async () => {
    replyToDevices('ok ');
    const screen = await openScript(`
      var label = new Label(); App.Show(label);
      Sensors.Motion.ReadingChanged += (_, motion) => label.Text = $"{motion.Roll:F0} {motion.Pitch:F0}";
      await Sensors.Motion.StartAsync();`);
    await screen.sendOnChannel('sensor.motion', '0.5 -0.5 -0.7071 0 0 0');
    expect(screen.labels).toEqual(['30 30']);
    expect(screen.getPayloads('sensor.motion')).toHaveLength(1);
  });

  test('calls the handler of Start once per reading after the sensor was stopped and started again', async () => {
    replyToDevices('ok ');
    const screen = await openScript(`
      var label = new Label(); App.Show(label);
      void Append(System.Numerics.Vector3 reading) => label.Text += reading.X;
      Sensors.Gyroscope.Start(Append); Sensors.Gyroscope.Stop(); Sensors.Gyroscope.Start(Append);`);
    await screen.sendOnChannel('sensor.gyroscope', '7 0 0');
    expect(screen.labels).toEqual(['7']);
  });

  test('crashes with a readable exception when a sensor is denied', async () => {
    replyToDevices('denied Not allowed.');
    const screen = await openScript('Sensors.Accelerometer.Start(_ => { });');
    await expect
      .poll(() => screen.result.runState.error, { timeout: 30_000 })
      .toMatch(/PermissionException.*Not allowed\./);
  });

  test('reads heart rate samples for a range in Unix milliseconds', async () => {
    replyToDevices('ok 1000 61.5 2000 70');
    const screen = await openScript(`
      foreach (var sample in await Health.GetHeartRateAsync(DateTime.UnixEpoch, DateTime.UnixEpoch.AddDays(20000)))
        Console.Write($"{sample.Time.Second}:{sample.BeatsPerMinute} ");`);
    expect(screen.result.output).toBe('1:61.5 2:70 ');
    expect(JSON.parse(screen.getPayloads('devices')[0])).toEqual({
      method: 'readHealth',
      metric: 'heartRate',
      startMs: 0,
      endMs: 1_728_000_000_000,
    });
  });
});

describe('in F#', () => {
  test('a list template may return any kind of view', async () => {
    const code = `#r "Twosharp.UI"\nopen Twosharp.UI\nApp.Show(ListView([ 1; 2 ], fun number -> Label(string number)))`;
    expect((await ProgramScreen.open(engine, createFSharpScript(code))).labels).toEqual(['1', '2']);
  });

  test.each([
    ['12+.5×4=', '50'],
    ['2+×3±=', '-6'],
    ['1÷0=+1=', 'Infinity'],
  ])('the calculator example turns %s into %s', async (keys, expected) => {
    const code = readFileSync('examples/ui/03-calculator.fsx', 'utf8');
    const screen = await ProgramScreen.open(engine, createFSharpScript(code));
    for (const key of keys) void screen.tap(key);
    // Events are handled in order, so this acknowledgement follows the last key.
    void screen.send(screen.find('window'), 'acknowledge', '', 1);
    await expect.poll(() => screen.find('window').sequence, { timeout: 30_000 }).toBe(1);
    expect(screen.labels).toEqual([expected]);
  });
});
