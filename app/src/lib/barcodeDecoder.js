/** A phone decodes with what its system provides, so there is nothing to load. */
export async function loadBarcodeDecoder() {}
