/** Drops the "(0)" that follows a country code, and dials an extension after a pause. */
export function formatTelUrl(phone: string): string {
  const digits = phone
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/ext|x/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${digits}`;
}

/** Escapes the address, because a valid one can contain "?" or "&", which would add headers. */
export function formatMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
