import type { Page } from '@playwright/test';

import type { Size } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

interface PixelQuery {
  /** A colour such as `#38BDF8`. */
  color: string;
  /** The largest difference from `color` in any channel, 0 to 255. */
  tolerance: number;
  /** In pixels. The default is the whole image. */
  area?: Point & Size;
}

export function readPngSize(png: Buffer): Size {
  return { width: png.readUInt32BE(PNG_WIDTH_OFFSET), height: png.readUInt32BE(PNG_HEIGHT_OFFSET) };
}

function parseColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** Returns the colour of `foreground` painted over `background` with `opacity`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = parseColor(foreground).map((channel, index) =>
    Math.round(channel * opacity + parseColor(background)[index] * (1 - opacity)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Counts the pixels of `png` that match `query`. `page` decodes the image. */
export function countPixels(page: Page, png: Buffer, query: PixelQuery): Promise<number> {
  return page.evaluate(
    async ({ url, channels, tolerance, area }) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const context = new OffscreenCanvas(area.width, area.height).getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.drawImage(image, -area.x, -area.y);
      const { data } = context.getImageData(0, 0, area.width, area.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (channels.every((channel, index) => Math.abs(data[offset + index] - channel) <= tolerance))
          pixelCount += 1;
      }
      return pixelCount;
    },
    {
      url: `data:image/png;base64,${png.toString('base64')}`,
      channels: parseColor(query.color),
      tolerance: query.tolerance,
      area: query.area ?? { x: 0, y: 0, ...readPngSize(png) },
    },
  );
}
