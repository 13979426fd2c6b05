import { attemptAsync } from 'es-toolkit';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera loads its decoder from a CDN unless it is given the packaged file first. */
export async function configureBarcodeDecoder(): Promise<void> {
  if (process.env.EXPO_OS !== 'web') return;
  const { prepareZXingModule } = await import('barcode-detector');
  let decoderUrl = Asset.fromModule(decoderAsset).uri;
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  // A copy in memory also serves a first scan without signal, as a phone's installed decoder does.
  const [, blob] = await attemptAsync(async () => (await fetch(decoderUrl)).blob());
  if (blob) decoderUrl = URL.createObjectURL(blob);
}
