import type { Gradient, Shape } from '@twosharp/protocol/drawing';
import { useId } from 'react';
import { Platform } from 'react-native';
import { Defs, G, Image, LinearGradient, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import { useColorResolver } from '../view-colors';

const textAnchors = ['start', 'middle', 'end', 'start'] as const;

/** SVG text has a serif face by default in a browser, and the system's face on a device. */
const FONT_FAMILY = Platform.select({ web: '-apple-system, Roboto, Helvetica, Arial, sans-serif' });

export function CanvasShape({ shape }: { shape: Shape }) {
  const { transform } = shape.attributes;
  const element = <UntransformedShape shape={shape} />;
  if (!transform) return element;
  return <G transform={`matrix(${transform.map((value) => value.toFixed(6)).join(' ')})`}>{element}</G>;
}

function UntransformedShape({ shape: { attributes, path } }: { shape: Shape }) {
  const color = useColorResolver()(attributes.color);
  switch (attributes.kind) {
    case 'stroke':
      return (
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={attributes.size}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'fill':
      return attributes.gradient ? (
        <GradientPath path={path} gradient={attributes.gradient} />
      ) : (
        <Path d={path} fill={color} />
      );
    case 'text': {
      const { text, x, y, size, alignment } = attributes;
      return (
        <Text
          x={x}
          y={y}
          fill={color}
          fontSize={size}
          fontFamily={FONT_FAMILY}
          textAnchor={textAnchors[alignment]}
        >
          {text}
        </Text>
      );
    }
    case 'image': {
      const { uri, x, y, width, height } = attributes;
      return <Image href={{ uri }} x={x} y={y} width={width} height={height} preserveAspectRatio="none" />;
    }
  }
}

function GradientPath({ path, gradient: { isRadial, angle, colors } }: { path: string; gradient: Gradient }) {
  const resolveColor = useColorResolver();
  const id = `gradient${useId().replace(/\W/g, '')}`;
  // On a device, a stop's opacity comes only from `stopOpacity`.
  const stops = colors
    .map(resolveColor)
    .map((color, index) => (
      <Stop
        key={index}
        offset={index / (colors.length - 1)}
        stopColor={color.slice(0, 7)}
        stopOpacity={parseInt(color.slice(7), 16) / 255}
      />
    ));
  const offsetX = Math.sin((angle * Math.PI) / 180) * 50;
  const offsetY = -Math.cos((angle * Math.PI) / 180) * 50;
  const toPercentage = (offset: number) => `${(50 + offset).toFixed(2)}%`;
  return (
    <>
      <Defs>
        {isRadial ? (
          <RadialGradient id={id}>{stops}</RadialGradient>
        ) : (
          <LinearGradient
            id={id}
            x1={toPercentage(-offsetX)}
            y1={toPercentage(-offsetY)}
            x2={toPercentage(offsetX)}
            y2={toPercentage(offsetY)}
          >
            {stops}
          </LinearGradient>
        )}
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}
