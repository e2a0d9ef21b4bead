import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

export async function prepareGraphics(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => canvasKit });
}
