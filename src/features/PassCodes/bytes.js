import { base32nopad, hex } from '@scure/base';

/** Writes a non-negative integer as `byteCount` big-endian bytes. */
export const encodeInteger = (value, byteCount) =>
  hex.decode(value.toString(16).padStart(byteCount * 2, '0'));

/** Reads up to 6 big-endian bytes. */
export const decodeInteger = (bytes) => parseInt(hex.encode(bytes), 16);

export const encodeText = (text) => new TextEncoder().encode(text);

export const encodeUuid = (uuid) => hex.decode(uuid.replaceAll('-', ''));

export const decodeUuid = (bytes) =>
  hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const concatBytes = (...arrays) => Uint8Array.from(arrays.flatMap((bytes) => [...bytes]));

/** Returns no bytes unless `text` is canonical, unpadded base32. */
export function decodeBase32(text) {
  try {
    return base32nopad.decode(text);
  } catch {
    return new Uint8Array();
  }
}
