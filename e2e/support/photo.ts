import { PNG } from 'pngjs';

/** A sunset over dark hills: both the lightest and the darkest that text may have to stand on. */
export function landscapePng(width, height) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [u, v] = [x / width, y / height];
      const isHill = v > 0.55 + 0.06 * Math.sin(u * 7);
      const isSun = Math.hypot(u - 0.7, ((v - 0.3) * height) / width) < 0.12;
      const sky = isSun ? [255, 252, 235] : [40 + 380 * v, 90 + 130 * v, 200 - 180 * v];
      png.data.set(
        [...(isHill ? [10, 50, 40] : sky).map((c) => Math.min(255, c)), 255],
        4 * (y * width + x),
      );
    }
  }
  return PNG.sync.write(png);
}
