import type { DescriptionOf } from '@twosharp/protocol/scene';

import type { SceneNode } from '../scene-model';

const LINE_HEIGHT = 1.25;

/** Makes the node's outline the context's current path, in the node's coordinates. */
export function traceOutline(context: CanvasRenderingContext2D, { description, geometry }: SceneNode): void {
  context.beginPath();
  switch (description.kind) {
    case 'circle':
      return context.arc(0, 0, description.radius, 0, 2 * Math.PI);
    case 'sprite':
      return traceRectangle(context, description.width, description.height, 0);
    case 'rectangle':
      return traceRectangle(context, description.width, description.height, description.cornerRadius);
    case 'polygon': {
      const points = geometry?.vertices ?? [];
      for (let index = 0; index + 1 < points.length; index += 2)
        context.lineTo(points[index] ?? 0, points[index + 1] ?? 0);
      return context.closePath();
    }
    case 'label': {
      const lines = prepareText(context, description);
      const width = Math.max(...lines.map((line) => context.measureText(line).width));
      const height = lines.length * description.fontSize * LINE_HEIGHT;
      const left = { left: 0, center: -width / 2, right: -width }[description.alignment];
      return context.rect(left, -height / 2, width, height);
    }
  }
}

/** The context's Y axis must point down. */
export function drawLabel(context: CanvasRenderingContext2D, label: DescriptionOf<'label'>): void {
  const lines = prepareText(context, label);
  lines.forEach((line, index) =>
    context.fillText(line, 0, (index - (lines.length - 1) / 2) * label.fontSize * LINE_HEIGHT),
  );
}

function prepareText(context: CanvasRenderingContext2D, label: DescriptionOf<'label'>): string[] {
  context.font = `700 ${label.fontSize}px ui-rounded, system-ui, sans-serif`;
  context.textAlign = label.alignment;
  context.textBaseline = 'middle';
  return label.text.split('\n');
}

// `roundRect` needs Chromium 99, and the app supports Android WebView 97.
function traceRectangle(
  context: CanvasRenderingContext2D,
  width: number,
  height: number,
  cornerRadius: number,
) {
  const [x, y] = [width / 2, height / 2];
  const radius = Math.min(cornerRadius, x, y);
  if (radius === 0) return context.rect(-x, -y, width, height);
  context.moveTo(0, -y);
  context.arcTo(x, -y, x, y, radius);
  context.arcTo(x, y, -x, y, radius);
  context.arcTo(-x, y, -x, -y, radius);
  context.arcTo(-x, -y, x, -y, radius);
  context.closePath();
}
