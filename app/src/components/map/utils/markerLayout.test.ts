import fastCheck from 'fast-check';
import { createLotGroup, getRectangle, layOutPins } from './markerLayout';

const POSITION = { lat: 35.68, lng: 139.77 };
const describeGroup = ({ count }) => ({ widthPx: count === 1 ? 86 : 36 });

test('pins never overlap, and every lot is in exactly one pin', () => {
  const offsetDegrees = fastCheck.nat(200).map((steps) => steps / 10_000);
  const property = fastCheck.property(
    fastCheck.array(fastCheck.tuple(offsetDegrees, offsetDegrees), {
      maxLength: 150,
      size: 'max',
    }),
    fastCheck.integer({ min: 10, max: 19 }),
    (offsets, zoom) => {
      const groups = offsets.map(([lat, lng], id) =>
        createLotGroup({ id, lat: POSITION.lat + lat, lng: POSITION.lng + lng })
      );
      const pins = layOutPins(groups, zoom, [], describeGroup);

      const ids = pins.flatMap(({ group }) =>
        group.listings.map(({ id }) => id)
      );
      expect(ids.sort((left, right) => left - right)).toEqual([
        ...offsets.keys(),
      ]);
      const rectangles = pins.map(({ rectangle }) => rectangle);
      const overlapping = rectangles.filter((left) =>
        rectangles.some(
          (right) =>
            left !== right &&
            Math.abs(left.x - right.x) * 2 < left.width + right.width &&
            Math.abs(left.y - right.y) < left.height
        )
      );
      expect(overlapping).toEqual([]);
    }
  );
  fastCheck.assert(property, { seed: 1, numRuns: 50 });
});

test("a pin moves below its coordinate to leave the user's position visible", () => {
  const userDot = getRectangle(
    { ...POSITION, widthPx: 18, offsetYPx: -15 },
    18,
    16
  );
  const getOffset = (obstacles) =>
    layOutPins([createLotGroup(POSITION)], 16, obstacles, describeGroup)[0].pin
      .offsetYPx;
  expect(getOffset([])).toBeLessThan(0);
  expect(getOffset([userDot])).toBeGreaterThan(0);
});
