import 'maplibre-gl/dist/maplibre-gl.css';
import type * as MapLibre from 'maplibre-gl';
import { PIN_IMAGE_SCALE, SELECTED_SCALE } from '@city-guide/core/map';
import { PIN_IMAGES } from '@/assets/pins';

export interface MapKit {
  library: typeof MapLibre;
  images: Map<string, { pixels: ImageBitmap; pixelRatio: number }>;
}

/** Scaled to the screen's own pixels here, since the map's own scaling is jagged. */
async function loadImage(source: unknown): Promise<{ pixels: ImageBitmap; pixelRatio: number }> {
  const image = new Image();
  image.crossOrigin = 'anonymous';
  image.src = typeof source === 'string' ? source : (source as { uri: string }).uri;
  await image.decode();
  const side = Math.round(
    image.width * Math.min(1, (window.devicePixelRatio * SELECTED_SCALE) / PIN_IMAGE_SCALE),
  );
  const pixels = await createImageBitmap(image, {
    resizeWidth: side,
    resizeHeight: side,
    resizeQuality: 'high',
  });
  return { pixels, pixelRatio: side / image.width };
}

async function load(): Promise<MapKit> {
  const [library, images] = await Promise.all([
    import('maplibre-gl'),
    Promise.all(
      Object.entries(PIN_IMAGES).map(async ([name, source]) => [name, await loadImage(source)] as const),
    ),
  ]);
  // Otherwise each map starts its own workers, and the last one to close ends them.
  library.prewarm();
  return { library, images: new Map(images) };
}

let loading: Promise<MapKit> | null = null;

/** The library is as large as the rest of the app, so it comes apart from it. A failure may be tried again. */
export function loadMapLibre(): Promise<MapKit> {
  loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  });
  return loading;
}
