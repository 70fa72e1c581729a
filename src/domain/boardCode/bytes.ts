/** Hermes limits the number of arguments in one call. */
const MAX_ARGUMENT_COUNT = 4096;

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function encodeBase64(bytes: Uint8Array): string {
  const binaryStrings: string[] = [];
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    // Spread syntax would run the iterator for every byte, which is several times slower without a JIT.
    binaryStrings.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + MAX_ARGUMENT_COUNT)),
    );
  }
  return btoa(binaryStrings.join(''));
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64);
  const byteCount = binaryString.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}

/** Returns whether `bytes` holds the character codes of `signature` at `offset`. */
export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}
