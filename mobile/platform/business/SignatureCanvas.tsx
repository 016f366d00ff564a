import { SIGNATURE_SIZE } from '@daycomb/core/business';
import {
  Canvas,
  Group,
  PaintStyle,
  Path,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { PALETTES } from '@/constants/theme';
import type { SignatureCanvasProps } from '@/services/interfaces/business';

const STROKE_WIDTH = 7;

function createStrokePaint() {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(PALETTES.light.text));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Draws on a surface of its own, so that the image does not depend on the screen's size. */
function renderPng(svgPath: string): string {
  const surface = Skia.Surface.Make(SIGNATURE_SIZE.width, SIGNATURE_SIZE.height);
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!surface || !path) throw new Error('Skia could not create the signature surface or path');

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawPath(path, createStrokePaint());
  const base64 = surface.makeImageSnapshot().encodeToBase64();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}

export function SignatureCanvas({ path, scale, canvasRef }: SignatureCanvasProps) {
  const [paint] = useState(createStrokePaint);
  useImperativeHandle(canvasRef, () => ({ exportImage: () => renderPng(path) }), [path]);
  return (
    <Canvas style={{ width: SIGNATURE_SIZE.width * scale, height: SIGNATURE_SIZE.height * scale }}>
      <Group transform={[{ scale }]}>{path ? <Path path={path} paint={paint} /> : null}</Group>
    </Canvas>
  );
}
