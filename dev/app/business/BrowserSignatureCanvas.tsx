import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { SignatureCanvasProps } from '@/services/interfaces/business';

const CANVAS_KIT_OPTIONS = { locateFile: (fileName: string) => `/${fileName}` };

async function importSignatureCanvas() {
  const { SignatureCanvas } = await import('@/platform/business/SignatureCanvas');
  return { default: SignatureCanvas };
}

/** The phone's own canvas, imported once Skia's WebAssembly build has loaded. */
export function BrowserSignatureCanvas(props: SignatureCanvasProps) {
  return (
    <WithSkiaWeb
      opts={CANVAS_KIT_OPTIONS}
      getComponent={importSignatureCanvas}
      componentProps={props}
    />
  );
}
