import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { preloadModule } from 'react-dom';

/** The chart code cannot run before CanvasKit, but it can arrive and be compiled meanwhile. The build gives its address. */
export async function prepareGraphics(): Promise<void> {
  const chartCode = document.querySelector<HTMLMetaElement>('meta[name="chart-code"]');
  if (chartCode) preloadModule(chartCode.content, { as: 'script', crossOrigin: '' });
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => canvasKit });
}
