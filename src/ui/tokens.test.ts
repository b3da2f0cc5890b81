import type { StopCategory } from '@core/models';

import { parseChannels } from './color';
import { THEMES } from './theme';
import { BASEMAP_COLORS, CATEGORY_ICONS, type ColorToken } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceVariant'] as const;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'error',
] as const;

const TEXT_PAIRS: (readonly [ColorToken, ColorToken])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['onPrimary', 'primary'],
  ['primary', 'primaryContainer'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['warning', 'warningContainer'],
  ['onError', 'error'],
  ['error', 'errorContainer'],
  ['onMapControl', 'mapControl'],
  ['mapControlAccent', 'mapControl'],
  ['mapControlAccent', 'proBackground'],
  ['onPro', 'proBackground'],
  ['onProSecondary', 'proBackground'],
];

const STOP_CATEGORIES = Object.keys(CATEGORY_ICONS) as StopCategory[];

/** The relative luminance of WCAG 2. */
function measureLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureContrast(first: string, second: string): number {
  const luminances = [measureLuminance(first), measureLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  const { colors, categoryColors, getCategoryTint } = THEMES[scheme];

  it.each(TEXT_PAIRS)('has text contrast for %s on %s', (text, background) => {
    expect(measureContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface'] as const)(
    'has graphic contrast for outline on %s',
    (surface) => {
      expect(measureContrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );

  it.each(STOP_CATEGORIES)('has text contrast for onCategory on %s', (category) => {
    expect(measureContrast(colors.onCategory, categoryColors[category])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(STOP_CATEGORIES)('has text contrast for %s on surface', (category) => {
    expect(measureContrast(categoryColors[category], colors.surface)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(STOP_CATEGORIES)('has text contrast for textSecondary on the tint of %s', (category) => {
    expect(measureContrast(colors.textSecondary, getCategoryTint(category))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has text contrast for basemap labels on their halo', () => {
    const { label, land } = BASEMAP_COLORS[scheme];

    expect(measureContrast(label, land)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
