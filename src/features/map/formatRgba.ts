import { parseChannels } from '@ui/color';

/** `rgba()` is the notation with opacity that every MapLibre renderer parses. */
export function formatRgba(color: string, opacity: number): string {
  return `rgba(${parseChannels(color).join(', ')}, ${opacity})`;
}
