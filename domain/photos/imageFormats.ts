/** The bytes with which a file of each format starts and ends. */
const IMAGE_FORMATS = [
  { contentType: 'image/jpeg', signature: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9] },
  {
    contentType: 'image/png',
    signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
    trailer: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82],
  },
] as const;

export type PhotoContentType = (typeof IMAGE_FORMATS)[number]['contentType'];
export const PHOTO_CONTENT_TYPES = IMAGE_FORMATS.map(({ contentType }) => contentType);

function hasBytesAt(file: Uint8Array, offset: number, expectedBytes: readonly number[]): boolean {
  return expectedBytes.every((byte, index) => file[offset + index] === byte);
}

export function findContentType(file: Uint8Array): PhotoContentType | undefined {
  return IMAGE_FORMATS.find(({ signature }) => hasBytesAt(file, 0, signature))?.contentType;
}

/** Returns whether `file` is the start of an image without its end. */
export function isTruncatedImage(file: Uint8Array): boolean {
  return IMAGE_FORMATS.some(
    ({ signature, trailer }) =>
      hasBytesAt(file, 0, signature.slice(0, file.length)) &&
      !hasBytesAt(file, file.length - trailer.length, trailer),
  );
}
