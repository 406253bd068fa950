/** Returns a version 4 UUID. Browsers omit `crypto.randomUUID` on an http:// LAN address. */
export function createId() {
  const bytes = crypto.getRandomValues(new Uint8Array(15));
  const hexDigits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hexDigits.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
