export const MIN_TEXT_CONTRAST = 4.5;

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the channels, from 0 to 1, of a `#RRGGBB` or `#RRGGBBAA` colour. */
function parseColor(color: string): number[] {
  if (!/^#([0-9a-f]{2}){3,4}$/i.test(color)) throw new Error(`color "${color}" is not hexadecimal`);
  return [...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255);
}

function blendLayers(layers: string[]): number[] {
  return layers
    .map(parseColor)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => alpha * channel + (1 - alpha) * below[index]),
    );
}

function measureLuminance(layers: string[]): number {
  return blendLayers(layers)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + LUMINANCE_WEIGHTS[index] * channel, 0);
}

/** Returns the WCAG contrast ratio of `textColor` on `backgrounds`, which start with the opaque bottom one. */
export function measureContrast(textColor: string, backgrounds: string[]): number {
  const luminances = [measureLuminance(backgrounds), measureLuminance([...backgrounds, textColor])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
