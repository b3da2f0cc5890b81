import {
  type LayerSpecification,
  type StyleSpecification,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import { Camera, GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { render, screen } from '@testing-library/react-native';
import type { ComponentProps, PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Coordinate } from '@core/models';
import { i18n } from '@i18n/index';
import { ServicesContext } from '@state/services';
import { createStores, StoresContext } from '@state/stores';
import {
  buildPlace,
  buildStop,
  buildStraightPolyline,
  offsetCoordinate,
  ORIGIN,
} from '@tests/support/fixtures';
import { pressButton, setOnline } from '@tests/support/flows';
import {
  failMapStyle,
  getLinePoints,
  getMapStyle,
  getMarkers,
  getStopMarkers,
  layOutMap,
  loadMap,
  moveMapCamera,
  pressMarker,
} from '@tests/support/mapQueries';
import { advanceTime } from '@tests/support/renderApp';
import { createTestServices } from '@tests/support/testServices';

import { MapCanvas } from './MapCanvas';
import { MARKER_IMAGES } from './overlays/markerImages';

type Props = Partial<ComponentProps<typeof MapCanvas>>;

const BOUNDS = { west: 1.9, south: 45, east: 2.1, north: 45.1 };

const buildCanvas = (props: Props) => <MapCanvas overlays={{}} initialBounds={BOUNDS} {...props} />;

async function renderCanvas(props: Props = {}) {
  const services = await createTestServices();
  const stores = await createStores(services);
  jest.useFakeTimers();
  render(buildCanvas(props), {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </StoresContext>
      </ServicesContext>
    ),
  });
  return { services, stores };
}

/** Rebuilds a style from the sources and layers that the device adapter gave to MapLibre. */
function readMountedStyle(): StyleSpecification {
  const sources = screen.UNSAFE_getAllByType(GeoJSONSource.type);
  return {
    version: 8,
    sources: Object.fromEntries(
      sources.map(({ props: { id, data, cluster = false, clusterProperties = {} } }) => [
        id,
        { type: 'geojson', data: JSON.parse(data), cluster, clusterProperties },
      ]),
    ),
    layers: sources.flatMap((source) =>
      source.findAllByType(Layer).map((layer) => layer.props as LayerSpecification),
    ),
  };
}

const getLayerIds = () => readMountedStyle().layers.map((layer) => layer.id);

afterEach(() => jest.useRealTimers());

describe('overlays', () => {
  it('are valid in a style without glyphs', async () => {
    await renderCanvas();
    await loadMap();

    expect(validateStyleMin(readMountedStyle())).toEqual([]);
  });

  it('set no icon-padding, which the Android binding reads as an array', async () => {
    await renderCanvas();
    await loadMap();

    expect(JSON.stringify(readMountedStyle())).not.toContain('icon-padding');
  });

  it('use only bundled images', async () => {
    await renderCanvas({ overlays: { stops: [buildStop({ category: 'other' })] } });
    await loadMap();

    const imageIds = JSON.stringify(readMountedStyle()).match(/(?<=")marker-[^"]+/g);

    expect(new Set(imageIds)).toEqual(new Set(Object.keys(MARKER_IMAGES)));
  });

  it('mount no layer later than the map', async () => {
    await renderCanvas();
    await loadMap();
    const expectedIds = getLayerIds();
    const route = buildStraightPolyline();

    screen.rerender(
      buildCanvas({
        overlays: { route, detourLine: route, places: [buildPlace()], stops: [buildStop()] },
      }),
    );

    expect(getLayerIds()).toEqual(expectedIds);
  });

  it('draw the number of the twelfth stop from two digit images', async () => {
    const stops = Array.from({ length: 12 }, (_, index) => buildStop({ id: `stop-${index + 1}` }));
    await renderCanvas({ overlays: { stops, selectedStopId: 'stop-12' } });
    await loadMap();

    const actualImages = getMarkers('pins', { stopId: 'stop-12' }).map(({ image }) =>
      String(image),
    );

    expect(actualImages.filter((image) => image.includes('digit'))).toEqual([
      'marker-digit-1',
      'marker-digit-2',
    ]);
  });

  it.each([
    { zoom: 10, expectedIds: ['at-0', 'at-9000'] },
    { zoom: 15, expectedIds: ['at-0', 'at-100', 'at-9000'] },
  ])('give a pin only to the stops that have room at zoom $zoom', async ({ zoom, expectedIds }) => {
    const stops = [0, 100, 9000].map((northM) =>
      buildStop({ id: `at-${northM}`, ...offsetCoordinate({ northM }) }),
    );
    await renderCanvas({ overlays: { stops } });
    await loadMap();

    await moveMapCamera({ center: ORIGIN, zoom });

    expect(
      getStopMarkers()
        .map((marker) => marker.stopId)
        .sort(),
    ).toEqual(expectedIds);
  });

  it('draw a route of 150,000 points to its finish', async () => {
    const route = buildStraightPolyline({ pointCount: 150_000 });
    await renderCanvas({ overlays: { route } });
    await advanceTime();
    await loadMap();

    expect(getLinePoints('route').at(-1)?.lat).toBeCloseTo(route.at(-1)!.lat, 5);
  });

  it('do not read the route again on another render', async () => {
    const readProperty = jest.fn(Reflect.get);
    const route = new Proxy<Coordinate[]>(buildStraightPolyline(), { get: readProperty });
    await renderCanvas({ overlays: { route } });
    await loadMap();
    readProperty.mockClear();

    screen.rerender(buildCanvas({ overlays: { route, places: [buildPlace()] } }));

    expect(readProperty).not.toHaveBeenCalled();
  });

  it('report the pressed marker', async () => {
    const onPress = jest.fn();
    await renderCanvas({ overlays: { stops: [buildStop({ id: 'stop-7' })] }, onPress });
    await loadMap();

    await pressMarker('pins', { stopId: 'stop-7' });

    expect(onPress.mock.calls).toEqual([
      [expect.objectContaining({ kind: 'stop', stopId: 'stop-7' })],
    ]);
  });
});

describe('basemap style', () => {
  const BLANK_STYLE = { sources: {}, layers: [{ type: 'background' }] };

  it('becomes blank when it fails to load', async () => {
    await renderCanvas();
    await layOutMap();

    await failMapStyle();
    await layOutMap();

    expect(JSON.parse(getMapStyle())).toMatchObject(BLANK_STYLE);
  });

  it('becomes blank when loading stalls', async () => {
    await renderCanvas();
    await layOutMap();

    await advanceTime(10_000);
    await layOutMap();

    expect(JSON.parse(getMapStyle())).toMatchObject(BLANK_STYLE);
  });

  it('stays when the phone goes offline after it has loaded', async () => {
    const { services } = await renderCanvas();
    await loadMap();

    await setOnline(services, false);
    await advanceTime(10_000);

    expect(getMapStyle()).toBe(services.config.mapStyleUrls.light);
  });

  it('is requested again when the connection returns', async () => {
    const { services } = await renderCanvas();
    await setOnline(services, false);
    await layOutMap();
    await failMapStyle();

    await setOnline(services, true);
    await layOutMap();

    expect(getMapStyle()).toBe(services.config.mapStyleUrls.light);
  });

  it('is requested again on Reload map', async () => {
    const { services } = await renderCanvas();
    await layOutMap();
    await failMapStyle();

    await pressButton('Reload map');
    await layOutMap();

    expect(getMapStyle()).toBe(services.config.mapStyleUrls.light);
  });

  it("changes without losing the user's view", async () => {
    await renderCanvas();
    await layOutMap();
    await failMapStyle();
    await loadMap();
    await moveMapCamera({ center: ORIGIN, zoom: 16 });

    await pressButton('Reload map');
    await layOutMap();

    const actualView = screen.UNSAFE_getByType(Camera.type).props.initialViewState;
    expect(actualView).toEqual({ center: [ORIGIN.lon, ORIGIN.lat], zoom: 16 });
  });
});

describe('My location', () => {
  it('asks for nothing until it is pressed', async () => {
    const { services } = await renderCanvas();
    await loadMap();

    expect(services.location.requestLocation).not.toHaveBeenCalled();
  });

  it('marks the position', async () => {
    const { services } = await renderCanvas();
    services.location.requestLocation.mockResolvedValue({ status: 'found', coordinate: ORIGIN });
    await loadMap();

    await pressButton('My location');

    expect(getMarkers('location')).toMatchObject([ORIGIN]);
  });

  it('explains a denied permission', async () => {
    const { stores } = await renderCanvas();
    await loadMap();

    await pressButton('My location');

    expect(stores.snackbar.getState().snackbar?.message).toMatch(/allow location/);
  });
});
