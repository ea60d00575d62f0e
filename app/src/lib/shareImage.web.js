import { handOverFile } from './download';

/** Saves a picture of a view. The library that draws it is large, so it loads only now. */
export async function shareImage(viewRef, name) {
  const { captureRef } = await import('react-native-view-shot');
  const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
  await handOverFile(`${name}.png`, await (await fetch(dataUri)).arrayBuffer());
}
