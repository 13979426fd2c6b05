import { colors } from '@/components/theme/tokens';
import { OperationError } from '@/domain/operations/errors';
import { MAX_PHOTO_BYTES } from '@/domain/photos/photos';

const JPEG_QUALITY = 0.85;

/** Re-encodes an image at a size that phones can draw. This also applies its rotation and drops its EXIF data. */
export async function encodeImage(
  file: Blob,
  maxEdgePixels: number,
): Promise<{ bytes: Uint8Array; width: number; height: number }> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new OperationError('photo_type_unsupported');
  });
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const scaleEdge = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleEdge(bitmap.width), scaleEdge(bitmap.height));
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height} pixels`);
  // JPEG would turn a transparent background black.
  context.fillStyle = colors.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  if (blob.size > MAX_PHOTO_BYTES) throw new OperationError('photo_too_large');
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
