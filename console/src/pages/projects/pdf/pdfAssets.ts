import { mapKeys } from 'es-toolkit';

/** The character maps, standard fonts and image decoders that pdf.js asks its host to serve. */
const ASSET_URLS_BY_FILE_NAME: Partial<Record<string, string>> = mapKeys(
  import.meta.glob<string>(
    '../../../../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
    {
      query: '?url&no-inline',
      import: 'default',
      eager: true,
      exhaustive: true,
    },
  ),
  (_url, path) => path.slice(path.lastIndexOf('/') + 1),
);

/** Returns a `BinaryDataFactory`. pdf.js only logs a failed download and draws without it, hence `onFetchError`. */
export function createAssetFactory(onFetchError: () => void) {
  return class {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      const url = ASSET_URLS_BY_FILE_NAME[filename];
      if (!url) throw new Error(`No bundled pdf.js asset is named ${filename}`);
      try {
        const response = await fetch(url);
        if (!response.ok) throw new Error(`Asset ${filename} returned status ${response.status}`);
        return new Uint8Array(await response.arrayBuffer());
      } catch (error) {
        onFetchError();
        throw error;
      }
    }
  };
}
