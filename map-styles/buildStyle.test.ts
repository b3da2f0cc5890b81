import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildStyle } from './buildStyle';

const REQUIRED_URLS = {
  tilesUrl: 'https://map.wayside.example/tiles/{z}/{x}/{y}.pbf',
  glyphsUrl: 'https://map.wayside.example/fonts/{fontstack}/{range}.pbf',
};

const ALL_URLS = {
  ...REQUIRED_URLS,
  elevationUrl: 'https://map.wayside.example/elevation/{z}/{x}/{y}.png',
  contoursUrl: 'https://map.wayside.example/contours/{z}/{x}/{y}.pbf',
};

describe('buildStyle', () => {
  it.each(['light', 'dark'] as const)('builds a valid %s style', (scheme) => {
    expect(validateStyleMin(buildStyle(scheme, ALL_URLS))).toEqual([]);
  });

  it('omits exactly the relief layers without their sources', () => {
    const keptIds = buildStyle('light', REQUIRED_URLS).layers.map((layer) => layer.id);

    const omittedIds = buildStyle('light', ALL_URLS)
      .layers.map((layer) => layer.id)
      .filter((id) => !keptIds.includes(id));

    expect(omittedIds).toEqual(['hillshade', 'contour', 'contour-label']);
  });
});
