import { Decoder, Stream } from '@garmin/fitsdk';

import { buildStop, buildStraightPolyline } from '@tests/support/fixtures';

import { buildRouteFile } from '../buildRouteFile';
import type { ExportRoute } from '../exportRoute';
import { parseRouteFile } from '../parseRouteFile';
import type { FitOptions } from './writeFit';

// 10 km out and 10 km back, with a point every 100 m.
const OUTWARD_POINTS = buildStraightPolyline();
const OUT_AND_BACK: ExportRoute = {
  name: 'To the hut and back',
  activity: 'hike',
  points: [...OUTWARD_POINTS, ...OUTWARD_POINTS.slice(0, -1).reverse()],
  stops: [buildStop({ name: 'Tap' })],
};

async function buildCourse(overrides: Partial<ExportRoute> = {}, options: FitOptions = {}) {
  const { bytes } = await buildRouteFile(
    { ...OUT_AND_BACK, ...overrides },
    { format: 'fit', ...options },
  );
  return bytes;
}

const createDecoder = (bytes: Uint8Array) => new Decoder(Stream.fromByteArray(Array.from(bytes)));

async function decodeCourse(overrides?: Partial<ExportRoute>, options?: FitOptions) {
  const { messages, errors } = createDecoder(await buildCourse(overrides, options)).read();
  expect(errors).toEqual([]);
  return messages;
}

describe('FIT course, decoded by the Garmin SDK', () => {
  it('has valid checksums', async () => {
    expect(createDecoder(await buildCourse()).checkIntegrity()).toBe(true);
  });

  it('describes the course', async () => {
    const createdAt = new Date('2027-03-02T12:00:00Z');

    const actual = await decodeCourse({}, { createdAt, speedKmh: 5 });

    expect(actual).toMatchObject({
      fileIdMesgs: [{ type: 'course', timeCreated: createdAt }],
      courseMesgs: [{ name: 'To the hut and back', sport: 'hiking' }],
      lapMesgs: [{ totalDistance: 20_000, totalTimerTime: 4 * 3600 }],
      eventMesgs: [{ eventType: 'start' }, { eventType: 'stopDisableAll' }],
    });
  });

  it.each([
    ['water', 'water'],
    ['grocery', 'store'],
    ['food', 'food'],
    ['toilet', 'toilet'],
    ['fuel', 'service'],
    ['bikeShop', 'gear'],
    ['campsite', 'campsite'],
    ['hut', 'shelter'],
    ['hotel', 'shelter'],
    ['viewpoint', 'overlook'],
    ['castle', 'info'],
    ['museum', 'info'],
    ['other', 'generic'],
  ] as const)('writes a %s stop as a course point of the type %s', async (category, type) => {
    const actual = await decodeCourse({ stops: [buildStop({ category })] });

    expect(actual.coursePointMesgs).toMatchObject([{ type }]);
  });

  it('keeps the distance of each pass of an out-and-back', async () => {
    const stops = [16_950, 0, 3050, 20_000].map((distAlongM) => buildStop({ distAlongM }));

    const { coursePointMesgs } = await decodeCourse({ stops });

    expect(coursePointMesgs?.map(({ distance }) => distance)).toEqual([0, 3050, 16_950, 20_000]);
  });

  it.each([2998, 3002, 3050])(
    'gives a stop at %d m the position, time and distance of a record',
    async (distAlongM) => {
      const { coursePointMesgs, recordMesgs } = await decodeCourse({
        stops: [buildStop({ distAlongM })],
      });

      const { positionLat, positionLong, timestamp, distance } = coursePointMesgs![0]!;
      expect(recordMesgs).toContainEqual(
        expect.objectContaining({ positionLat, positionLong, timestamp, distance }),
      );
    },
  );

  it('cuts a name to 15 bytes between characters', async () => {
    const actual = await decodeCourse({ stops: [buildStop({ name: 'Refugi de Comaçà' })] });

    expect(actual.coursePointMesgs).toMatchObject([{ name: 'Refugi de Coma' }]);
  });

  it.each([null, -600, 15_000])('omits the altitude for the elevation %p', async (ele) => {
    const { recordMesgs } = await decodeCourse({
      points: OUTWARD_POINTS.map((point) => ({ ...point, ele })),
    });

    expect(recordMesgs?.[0]).not.toHaveProperty('altitude');
  });
});

it('imports an exported FIT course', async () => {
  const actual = await parseRouteFile(await buildCourse(), 'course.fit');

  expect(actual).toMatchObject({
    name: 'To the hut and back',
    activity: 'hike',
    points: { length: OUT_AND_BACK.points.length },
    waypoints: [{ name: 'Tap' }],
  });
});
