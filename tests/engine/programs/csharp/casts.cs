Report(() => (int)(object)"text");
Report(() => (long)(object)1);
Report(() => (Dog)(Animal)new Cat());
Report(() => (List<string>)(object)new List<int>());
Report(() => (DayOfWeek)(object)1);
Report(() => (int)(object)DayOfWeek.Friday);
Report(() => (int?)(object)2);
Report(() => (int?)(object)null);
Report(() => Convert<int>(null));
Report(() => Convert<IComparable>(3));
Report(() => Convert<int?>(4));

static T Convert<T>(object value) => (T)value;

static void Report(Func<object> cast)
{
    try { Console.WriteLine(cast()); }
    catch (Exception exception) { Console.WriteLine(exception.Message); }
}

class Animal;
class Cat : Animal;
class Dog : Animal;
