import { Encoder, Profile } from '@garmin/fitsdk';

import { concatenateBytes } from '../bytes';
import { parseRouteFile } from '../parseRouteFile';

const SEMICIRCLES_AT_45_DEGREES = 2 ** 29;

/** Encodes an activity with Garmin's own encoder. */
function encodeActivity(): Uint8Array {
  const encoder = new Encoder();
  const { RECORD, SESSION } = Profile.MesgNum;
  const messages = [
    {
      mesgNum: RECORD!,
      positionLat: SEMICIRCLES_AT_45_DEGREES,
      positionLong: 0,
      enhancedAltitude: 812.4,
    },
    { mesgNum: RECORD!, positionLat: 0, positionLong: -SEMICIRCLES_AT_45_DEGREES },
    { mesgNum: SESSION!, sport: 'eBiking' },
  ];
  for (const message of messages) encoder.writeMesg(message);
  return encoder.close();
}

const parseFit = (bytes: Uint8Array) => parseRouteFile(bytes, 'ride.fit');

describe('FIT reader', () => {
  it('converts semicircles to degrees and altitudes to metres', async () => {
    const actual = await parseFit(encodeActivity());

    expect(actual.points).toEqual([
      { lat: 45, lon: 0, ele: 812.4 },
      { lat: 0, lon: -45, ele: null },
    ]);
  });

  it('takes the activity from the sport', async () => {
    expect(await parseFit(encodeActivity())).toMatchObject({ activity: 'bike' });
  });

  it('reads a view that starts inside its buffer', async () => {
    const actual = await parseFit(
      concatenateBytes([new Uint8Array(7), encodeActivity()]).subarray(7),
    );

    expect(actual.points).toHaveLength(2);
  });

  it('ignores padding after the checksum', async () => {
    const actual = await parseFit(concatenateBytes([encodeActivity(), new Uint8Array(512)]));

    expect(actual.points).toHaveLength(2);
  });

  it('refuses a file whose checksum does not match', async () => {
    const bytes = encodeActivity();
    bytes[bytes.length - 3]! ^= 1;

    await expect(parseFit(bytes)).rejects.toMatchObject({ cause: 'malformed' });
  });

  it('refuses a recording that the device never finished', async () => {
    const bytesWithoutDataSize = encodeActivity().fill(0, 4, 8);

    await expect(parseFit(bytesWithoutDataSize)).rejects.toMatchObject({ cause: 'truncated' });
  });

  it.each([5, 30])('refuses a chained file that ends after %d bytes', async (sizeBytes) => {
    const bytes = concatenateBytes([encodeActivity(), encodeActivity().subarray(0, sizeBytes)]);

    await expect(parseFit(bytes)).rejects.toMatchObject({ cause: 'truncated' });
  });
});
