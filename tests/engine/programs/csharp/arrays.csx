int[] numbers = { 5, 3, 9, 1, 7 };
Array.Sort(numbers);
var position = Array.BinarySearch(numbers, 7); // => 3
Console.WriteLine($"{string.Join(",", numbers)} {position} {string.Join(",", numbers[1..^1])}");

var table = new int[3, 4];
for (var row = 0; row < table.GetLength(0); row++)
{
    for (var column = 0; column < table.GetLength(1); column++)
        table[row, column] = row * column;
}
Console.WriteLine(table.Cast<int>().Sum());

var triangle = new int[5][];
for (var row = 0; row < triangle.Length; row++)
{
    triangle[row] = new int[row + 1];
    triangle[row][0] = triangle[row][row] = 1;
    for (var column = 1; column < row; column++)
        triangle[row][column] = triangle[row - 1][column - 1] + triangle[row - 1][column];
    Console.WriteLine(string.Join(" ", triangle[row]));
}
