import Joi from 'joi';
import { sumBy } from '../../collections';
import { signerNameSchema } from './mediaCommands';

/** The pixel size of a signature's image. Strokes use its coordinates on every screen size. */
export const SIGNATURE_SIZE = { width: 900, height: 600 };

/** In image pixels. A stray touch is shorter; a cross or an initial is longer. */
const MIN_TOTAL_STROKE_LENGTH = 120;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

export interface SignatureDraft {
  signerName: string;
  strokes: Stroke[];
}

function getStrokeLength(stroke: Stroke): number {
  const segmentLengths = stroke.map((point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  });
  return sumBy(segmentLengths, (length) => length);
}

export const signatureDraftSchema = Joi.object<SignatureDraft>({
  signerName: signerNameSchema,
  strokes: Joi.array().custom((strokes: Stroke[], helpers) =>
    sumBy(strokes, getStrokeLength) >= MIN_TOTAL_STROKE_LENGTH
      ? strokes
      : helpers.message({ custom: 'Sign in the box' }),
  ),
});

/** Each point is the control point of a curve that ends midway to the next, which smooths corners. */
export function formatSvgPath(strokes: Stroke[]): string {
  const commands = strokes.flatMap((stroke) =>
    stroke.map(({ x, y }, index) => {
      const nextPoint = stroke[index + 1] ?? { x, y };
      const curve = `Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}`;
      return index === 0 ? `M${x} ${y} ${curve}` : curve;
    }),
  );
  return commands.join(' ');
}
