import { describe, expect, it } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const engine = createSharedEngine();

describe('C#', () => {
  it.each([
    [
      'task waits',
      `var task = Task.Run(() => { Thread.Sleep(5); return 1; });
      Console.Write(task.Result);
      Console.Write(Task.Run(() => Task.Run(() => 2).Result).GetAwaiter().GetResult());
      Console.Write(Task.Run(() => 3).ConfigureAwait(false).GetAwaiter().GetResult());
      Console.Write(Task.WaitAny(Task.Delay(60000), Task.Delay(1)));
      Console.Write(Task.Delay(60000).Wait(1));`,
      '1231False',
    ],
    [
      'threads',
      `var thread = new Thread(text => Console.Write($"{Thread.CurrentThread.Name} {text} ")) { Name = "worker" };
      thread.Start("ran");
      thread.Join();
      Console.Write(thread.IsAlive);
      new Thread(() => { Thread.Sleep(20); Console.Write(" last"); }).Start();`,
      'worker ran False last',
    ],
    [
      'locks and semaphores that are held during a sleep',
      `var (total, gate, semaphore) = (0, new object(), new SemaphoreSlim(1));
      void Increment() { var read = total; Thread.Sleep(1); total = read + 1; }
      await Task.WhenAll(Enumerable.Range(0, 5).Select(_ => Task.Run(() => { lock (gate) Increment(); })));
      await Task.WhenAll(Enumerable.Range(0, 5).Select(_ => Task.Run(() => { semaphore.Wait(); Increment(); semaphore.Release(); })));
      var shared = new ReaderWriterLockSlim();
      await Task.WhenAll(Enumerable.Range(0, 5).Select(_ => Task.Run(() => { shared.EnterWriteLock(); Increment(); shared.ExitWriteLock(); })));
      Console.Write(total);`,
      '15',
    ],
    [
      'threads that take turns while they sleep',
      `void Count(string name) { for (var i = 0; i < 3; i++) { Console.Write(name + i); Thread.Sleep(20); } }
      var thread = new Thread(() => Count("b"));
      thread.Start();
      Count("a");
      thread.Join();`,
      'a0b0a1b1a2b2',
    ],
    [
      'workers that loop until a sleeping Main cancels them',
      `var source = new CancellationTokenSource();
      int Work() { while (!source.IsCancellationRequested) Thread.Sleep(1); return 7; }
      var returning = Task.Run(Work, source.Token);
      var throwing = Task.Factory.StartNew(() => { Work(); source.Token.ThrowIfCancellationRequested(); }, source.Token);
      ThreadPool.QueueUserWorkItem(_ => { while (!source.IsCancellationRequested) Task.Delay(1).Wait(); });
      Task.Run(() => { while (!source.IsCancellationRequested) Thread.SpinWait(50000); });
      Thread.Sleep(20);
      Console.Write(returning.Status);
      source.Cancel();
      try { throwing.Wait(); } catch (AggregateException) { Console.Write($" {throwing.Status} {returning.Result}"); }`,
      'Running Canceled 7',
    ],
    [
      'threads that signal each other',
      `var (ping, pong) = (new AutoResetEvent(true), new AutoResetEvent(false));
      new Thread(() => { for (var i = 0; i < 2; i++) { pong.WaitOne(); Console.Write("o"); ping.Set(); } }).Start();
      for (var i = 0; i < 2; i++) { ping.WaitOne(); Console.Write("i"); pong.Set(); }`,
      'ioio',
    ],
    [
      'a method that keeps its variables, handlers and culture across sleeps',
      `static decimal Sum(int count)
      {
          var total = 0.5m;
          void Add(int? item) { Thread.Sleep(1); total += item.Value; }
          foreach (var item in new List<int> { 1, 2 })
              try { Add(item); count--; } finally { Console.Write($"{count} "); }
          return total;
      }
      System.Globalization.CultureInfo.CurrentCulture = new("de-DE");
      var sum = Sum(5);
      await Task.Yield();
      try { Thread.Sleep(-2); } catch (ArgumentException) { Thread.Sleep(1); Console.Write(sum); }`,
      '4 3 3,5',
    ],
    [
      'a Main that sleeps, then blocks on a worker that cannot be suspended',
      `var task = Task.Run(() => new[] { 30, 30 }.Sum(delayMs => { Thread.Sleep(delayMs); return 1; }));
      Thread.Sleep(1);
      Console.Write($"{task.Result}");`,
      '2',
    ],
    [
      'events and timers',
      `var (signal, countdown) = (new AutoResetEvent(false), new CountdownEvent(3));
      var once = new Timer(_ => signal.Set(), null, 1, Timeout.Infinite);
      Console.Write($"{signal.WaitOne()} {signal.WaitOne(1)} ");
      var periodic = new Timer(_ => countdown.Signal(), null, 0, 5);
      countdown.Wait();
      periodic.Change(Timeout.Infinite, Timeout.Infinite);
      Thread.Sleep(20);
      Console.Write(countdown.CurrentCount);`,
      'True False 0',
    ],
    [
      'Monitor.Wait and Pulse',
      `var (gate, isReady) = (new object(), false);
      Task.Run(() => { lock (gate) { isReady = true; Monitor.Pulse(gate); } });
      lock (gate) while (!isReady) Monitor.Wait(gate);
      Console.Write(isReady);`,
      'True',
    ],
    [
      'a consumer that waits on a monitor for a sleeping Main',
      `var queue = new Queue<int>();
      var consumer = new Thread(() => { for (var i = 0; i < 2; i++) lock (queue) { while (queue.Count == 0) Monitor.Wait(queue); Console.Write(queue.Dequeue()); } });
      consumer.Start();
      for (var i = 0; i < 2; i++) { Thread.Sleep(5); lock (queue) { Console.Write("+"); queue.Enqueue(i); Monitor.Pulse(queue); } }
      consumer.Join();`,
      '+0+1',
    ],
    [
      'a bounded queue',
      `var queue = new System.Collections.Concurrent.BlockingCollection<int>(1);
      Task.Run(() => { for (var i = 0; i < 3; i++) queue.Add(i); });
      for (var i = 0; i < 3; i++) Console.Write(queue.Take());`,
      '012',
    ],
    [
      'a sleeping method that its static constructor calls too',
      'Intro.Show();\nclass Intro { static Intro() => Show(); public static void Show() { Thread.Sleep(1); Console.Write("x"); } }',
      'xx',
    ],
    ['a sleep after an await', 'await Task.Delay(1); Thread.Sleep(1); Console.Write("done");', 'done'],
    [
      'a producer and a consumer',
      `var queue = new System.Collections.Concurrent.BlockingCollection<int>();
      var sum = Task.Run(() => queue.GetConsumingEnumerable().Sum());
      Task.Run(() => { queue.Add(1); queue.Add(2); queue.CompleteAdding(); });
      Console.Write(sum.Result);`,
      '3',
    ],
    [
      'threads with their own thread-static and thread-local values',
      `var local = new ThreadLocal<int>(() => 10, trackAllValues: true);
      void Count() { for (var i = 0; i < 2; i++) { Console.Write($"{++Counter<int>.Value}:{++local.Value} "); Thread.Sleep(20); } }
      var (thread, task) = (new Thread(Count), Task.Run(Count));
      thread.Start();
      Count();
      thread.Join();
      task.Wait();
      Console.Write(local.Values.Sum());
      class Counter<T> { [ThreadStatic] public static T Value; }`,
      '1:11 1:11 1:11 2:12 2:12 2:12 36',
    ],
    [
      'threads that report their identity, priority and state',
      `Thread.CurrentThread.Priority = ThreadPriority.Highest;
      var worker = Task.Run(() => Thread.CurrentThread).Result;
      Console.Write($"{Environment.CurrentManagedThreadId} {worker.ManagedThreadId} {worker.IsThreadPoolThread} {worker.ThreadState}");`,
      '1 2 True Background',
    ],
    [
      'threads that are interrupted in a sleep and on a monitor',
      `var gate = new object();
      void Sleep() { try { Thread.Sleep(Timeout.Infinite); } catch (ThreadInterruptedException) { Console.Write("a "); } }
      void Wait() { try { lock (gate) Monitor.Wait(gate); } catch (ThreadInterruptedException) { Console.Write("b "); } }
      foreach (var thread in new Thread[] { new(Sleep), new(Wait) })
      {
          thread.Start();
          Thread.Sleep(1);
          Console.Write($"{thread.ThreadState} ");
          thread.Interrupt();
          thread.Join();
      }`,
      'WaitSleepJoin a WaitSleepJoin b ',
    ],
    [
      'as many sleeping threads as a semaphore admits',
      `var (semaphore, counts) = (new SemaphoreSlim(2), new List<int>());
      void Work() { semaphore.Wait(); Thread.Sleep(20); counts.Add(2 - semaphore.CurrentCount); semaphore.Release(); }
      await Task.WhenAll(Task.Run(Work), Task.Run(Work), Task.Run(Work));
      Console.Write(counts.Max());`,
      '2',
    ],
    [
      'a Main that sleeps with the only permit, which a blocking task needs',
      `var semaphore = new SemaphoreSlim(1);
      var task = Task.Run(async () => { await Task.Yield(); semaphore.Wait(); Console.Write("task"); });
      semaphore.Wait();
      Thread.Sleep(20);
      Console.Write("main ");
      semaphore.Release();
      Task.WaitAll(task, task);`,
      'main task',
    ],
    [
      'threads that meet at a barrier',
      `var barrier = new Barrier(2, finished => Console.Write(finished.CurrentPhaseNumber));
      void Work() { for (var i = 0; i < 3; i++) { Console.Write("."); barrier.SignalAndWait(); } }
      new Thread(Work).Start();
      Work();`,
      '..0..1..2',
    ],
    [
      'a thread that is given a culture before it starts',
      `var thread = new Thread(() => Console.Write(1.5)) { CurrentCulture = new("de-DE") };
      thread.Start();
      thread.Join();
      Console.Write($" {1.5}");`,
      '1,5 1.5',
    ],
    [
      'a sleep under the lock of a Lazy, a static constructor, a synchronized method or TryEnter',
      `var (lazy, gate) = (new Lazy<int>(Shared.Increment), new Lock());
      int TryIncrement() { gate.TryEnter(1000); try { return Shared.Increment(); } finally { gate.Exit(); } }
      foreach (var read in new Func<int>[] { () => lazy.Value, () => Singleton.Value, Shared.IncrementAlone, TryIncrement })
          Console.Write(string.Concat(await Task.WhenAll(Task.Run(read), Task.Run(read))));
      class Singleton { public static int Value; static Singleton() => Value = Shared.Increment(); }
      class Shared
      {
          static int count;
          public static int Increment() { var read = count; Thread.Sleep(1); return count = read + 1; }
          [System.Runtime.CompilerServices.MethodImpl(System.Runtime.CompilerServices.MethodImplOptions.Synchronized)]
          public static int IncrementAlone() => Increment();
      }`,
      '11223456',
    ],
    [
      'a spin that ends when a task has run',
      `var (spinner, task) = (new SpinWait(), Task.Run(() => Console.Write("ran")));
      while (!task.IsCompleted) spinner.SpinOnce();`,
      'ran',
    ],
    [
      'PLINQ with a degree of parallelism',
      'Console.Write(Enumerable.Range(1, 5).AsParallel().AsOrdered().WithDegreeOfParallelism(2).Select(x => x * x).Last());',
      '25',
    ],
    [
      'Parallel and PLINQ',
      `var total = 0;
      Parallel.For(0, 10, i => Interlocked.Add(ref total, i));
      Parallel.Invoke(() => total++, () => total++);
      Console.Write($"{total} {Enumerable.Range(0, 10).AsParallel().Sum()}");`,
      '47 45',
    ],
    [
      'delays, in the order of their due times',
      `async Task Report(int delayMs, int count) { while (count-- > 0) { await Task.Delay(delayMs); Console.Write(delayMs); } }
      await Task.WhenAll(Report(7, 1), Report(3, 1), Report(5, 1));`,
      '357',
    ],
  ])('runs %s', async (_, source, output) => {
    expect(await engine.run(createCSharpScript(source))).toMatchObject({ errors: [], output, exitCode: 0 });
  });

  it('crashes at a wait that nothing can end', async () => {
    const { runState } = await engine.run(
      createCSharpScript('var signal = new ManualResetEventSlim();\nsignal.Wait();'),
    );
    expect(runState).toMatchObject({
      state: 'crashed',
      error: expect.stringContaining('wait forever'),
      line: 2,
    });
  });

  it('pauses a worker that cannot be suspended, and so keeps Main from stopping it', async () => {
    const { runState } = await engine.run(
      createCSharpScript(`var isStopped = false;
        Task.Run(() => Parallel.Invoke(() => { while (!isStopped) Thread.Sleep(10); }));
        Thread.Sleep(20);
        isStopped = true;`),
    );
    expect(runState).toMatchObject({
      state: 'paused',
      error: expect.stringContaining('one at a time'),
      line: 2,
    });
  });

  it('counts sleeping as yielding', async () => {
    const result = await engine.run(createCSharpScript('for (var i = 0; i < 12; i++) Thread.Sleep(500);'));
    expect(result.exitCode).toBe(0);
  });
});

describe('F#', () => {
  it.each([
    [
      'async computations',
      `let delay value = async {
    do! Async.SwitchToNewThread()
    do! Async.Sleep 1
    return value }
[ delay 1; delay 2 ] |> Async.Parallel |> Async.RunSynchronously |> printf "%A"
async {
    let! child = Async.StartChild(delay 3, 60000)
    return! child } |> Async.RunSynchronously |> printf " %d"
try Async.RunSynchronously(Async.Sleep 60000, 1) with :? System.TimeoutException -> printf " timeout"`,
      '[|1; 2|] 3 timeout',
    ],
    [
      'a lock that is held during a sleep',
      `let gate, total = obj (), ref 0
let increment () =
    let read = total.Value
    System.Threading.Thread.Sleep 1
    total.Value <- read + 1
List.replicate 5 (async { lock gate increment }) |> Async.Parallel |> Async.RunSynchronously |> ignore
printf "%d" total.Value`,
      '5',
    ],
    [
      'a thread that loops until the sleeping script stops it',
      `open System.Threading
let mutable isStopped = false
let rec work () =
    Thread.Sleep 1
    if isStopped then printf "stopped" else work ()
let thread = Thread work
thread.Start()
Thread.Sleep 20
isStopped <- true
thread.Join()`,
      'stopped',
    ],
    [
      'a task that awaits in a loop',
      `let work = task {
    for i in 1 .. 3 do
        do! System.Threading.Tasks.Task.Delay 1
        printf "%d" i }
work.Wait()`,
      '123',
    ],
    [
      'an agent with timeouts and cancellation',
      `let source = new System.Threading.CancellationTokenSource()
let body (inbox: MailboxProcessor<AsyncReplyChannel<int>>) = async {
    let! reply = inbox.Receive 60000
    reply.Reply 1
    let! nothing = inbox.TryReceive 1
    printf " %b" nothing.IsNone }
let agent = MailboxProcessor.Start(body, source.Token)
printf "%d" (agent.PostAndReply id)
System.Threading.Thread.Sleep 500
printf " %b" (agent.TryPostAndReply(id, 1)).IsNone`,
      '1 true true',
    ],
  ])('runs %s', async (_, source, output) => {
    expect(await engine.run(createFSharpScript(source))).toMatchObject({ errors: [], output, exitCode: 0 });
  });
});
