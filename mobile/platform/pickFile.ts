import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from '@/services/interfaces/device';

export async function pickFile(): Promise<LocalFile | null> {
  // Providers label calendar and CSV files inconsistently, so no type filter is applied.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType, size } = asset;
  return { uri, name, mimeType: mimeType || 'application/octet-stream', sizeBytes: size ?? 0 };
}
