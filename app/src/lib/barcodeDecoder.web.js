import { Asset } from 'expo-asset';

const OVERRIDES = { locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri };

/**
 * Loads the decoder from the app's own server: left alone, expo-camera's fallback fetches it from a public CDN.
 * It also replaces a browser's own detector, whose formats vary by system. Rejects if it cannot be fetched.
 */
export async function loadBarcodeDecoder() {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    // The failure would otherwise be remembered until the page is reloaded.
    purgeZXingModule();
    throw error;
  }
  globalThis.BarcodeDetector = BarcodeDetector;
}
