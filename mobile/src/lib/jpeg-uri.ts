const STRIDE = 8192;

/** An address that an Image can show on every platform, and that needs no releasing. */
export function jpegUri(content: ArrayBuffer): string {
  const bytes = new Uint8Array(content);
  let text = '';
  for (let start = 0; start < bytes.length; start += STRIDE) {
    text += String.fromCharCode(...bytes.subarray(start, start + STRIDE));
  }
  return `data:image/jpeg;base64,${btoa(text)}`;
}
