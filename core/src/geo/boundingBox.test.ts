import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundingBoxSchema, createBoxAround, isInBox } from './boundingBox';
import { calculateDistanceMeters, TOKYO_STATION } from './coordinates';

const generateDegrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);

test('createBoxAround holds every point within the radius', () => {
  fc.assert(
    fc.property(
      fc.record({ lat: generateDegrees(80), lng: generateDegrees(170) }),
      generateDegrees(1),
      generateDegrees(1),
      (center, latOffset, lngOffset) => {
        const point = {
          lat: center.lat + latOffset,
          lng: center.lng + lngOffset,
        };
        const radiusMeters = calculateDistanceMeters(center, point) + 0.001;
        expect(isInBox(point, createBoxAround(center, radiusMeters))).toBe(
          true
        );
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});

test('createBoxAround has its edges at the radius', () => {
  const [west, , , north] = createBoxAround(TOKYO_STATION, 300);

  for (const edge of [{ lng: west }, { lat: north }]) {
    expect(
      calculateDistanceMeters(TOKYO_STATION, { ...TOKYO_STATION, ...edge })
    ).toBeCloseTo(300, 1);
  }
});

test('createBoxAround stays a valid bbox at a pole and at the antimeridian', () => {
  for (const center of [
    { lat: 90, lng: 0 },
    { lat: 0, lng: -180 },
  ]) {
    expect(
      boundingBoxSchema.safeParse(createBoxAround(center, 5000)).success
    ).toBe(true);
  }
});
