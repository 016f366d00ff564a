/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { SIGNATURE_SIZE } from '@daycomb/core/business';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignatureCanvas } from '@/platform/business/SignatureCanvas';

const PNG_WIDTH_OFFSET = 16;

function exportImage(path, scale) {
  const canvasRef = createRef();
  render(<SignatureCanvas path={path} scale={scale} canvasRef={canvasRef} />);
  return canvasRef.current.exportImage();
}

test('exports a PNG of the full width on a narrow screen', () => {
  const [header, base64] = exportImage('M10 10 L400 300', 0.3).split(',');
  expect(header).toBe('data:image/png;base64');
  expect(Buffer.from(base64, 'base64').readUInt32BE(PNG_WIDTH_OFFSET)).toBe(SIGNATURE_SIZE.width);
});

test('different strokes give different images', () => {
  expect(exportImage('M10 10 L400 300', 1)).not.toBe(exportImage('M10 300 L400 10', 1));
});
