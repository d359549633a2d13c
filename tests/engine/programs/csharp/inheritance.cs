using System;

namespace Shapes
{
    abstract class Shape
    {
        protected Shape(string name)
        {
            Name = name;
        }

        public string Name { get; }

        public abstract double Area { get; }

        public virtual string Describe() => $"{Name} of area {Area:F2}";

        public string Kind() => "shape";
    }

    class Rectangle : Shape
    {
        private readonly double width,
            height;

        public Rectangle(double width, double height, string name = "rectangle")
            : base(name)
        {
            this.width = width;
            this.height = height;
        }

        public override double Area
        {
            get { return width * height; }
        }

        public new string Kind() => "polygon";
    }

    sealed class Square : Rectangle
    {
        public Square(double side)
            : base(side, side, "square") { }

        public override string Describe()
        {
            return base.Describe() + ", with equal sides";
        }
    }

    class Program
    {
        static void Main(string[] args)
        {
            foreach (var shape in new Shape[] { new Rectangle(2, 3.5), new Square(4) })
                Console.WriteLine($"{shape.Describe()}: {shape.Kind()}, {((Rectangle)shape).Kind()}");
        }
    }
}
