function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns the red, green and blue channels of a `#RRGGBB` colour, each in [0, 255]. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Adds `opacity` in [0, 1] to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque colour of `foreground` drawn at `opacity` over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
