import type { ComponentType, Ref } from 'react';

export interface SignatureCanvasHandle {
  /** Returns a PNG data URI of `SIGNATURE_SIZE`, with dark strokes on white in every theme. */
  exportImage(): string;
}

export interface SignatureCanvasProps {
  /** SVG path data, in the coordinates of `SIGNATURE_SIZE`. */
  path: string;
  /** Points on screen per unit of `path`. */
  scale: number;
  canvasRef: Ref<SignatureCanvasHandle>;
}

export interface BusinessServices {
  SignatureCanvas: ComponentType<SignatureCanvasProps>;
}
