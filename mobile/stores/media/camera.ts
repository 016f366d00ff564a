import { openScreen } from '../navigation';

let resolveCapture: ((uri: string | null) => void) | undefined;

/** Opens the Camera screen. Resolves to the photo's URI, or to null if the user leaves without one. */
export function requestCapture(): Promise<string | null> {
  completeCapture(null);
  return new Promise((resolve) => {
    resolveCapture = resolve;
    openScreen('Camera');
  });
}

export function completeCapture(uri: string | null): void {
  resolveCapture?.(uri);
  resolveCapture = undefined;
}
