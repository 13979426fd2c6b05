import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera loads its decoder from a CDN unless it is given the packaged file first. */
export async function configureBarcodeDecoder(): Promise<void> {
  if (process.env.EXPO_OS !== 'web') return;
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
