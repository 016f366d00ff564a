/** Path separators, a leading dot, and the characters that Android's `java.net.URI` rejects. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:[\]|^]|^\./g;

export function sanitizeFileName(name: string): string {
  return name.replace(UNSAFE_CHARACTER_PATTERN, '_');
}
