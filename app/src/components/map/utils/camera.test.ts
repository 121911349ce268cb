import { boundingBoxSchema, TOKYO_STATION } from '@komadome/core';
import {
  createCamera,
  getVisibleBox,
  moveCamera,
  padBox,
  toScreenPoint,
  zoomToCluster,
} from './camera';

const SIZE = { width: 390, height: 600 };

test.each([0.5, 1, 3, 1000])(
  'a gesture with scale %d keeps the touched coordinate under the touch',
  (scale) => {
    const camera = createCamera(TOKYO_STATION);
    const coordinates = { lat: 35.679, lng: 139.769 };
    const fromPoint = toScreenPoint(coordinates, camera, SIZE);
    const moved = moveCamera(camera, SIZE, fromPoint, { x: 40, y: 70 }, scale);
    expect(toScreenPoint(coordinates, moved, SIZE)).toEqual({
      x: expect.closeTo(40),
      y: expect.closeTo(70),
    });
  }
);

test("zooming to a cluster leaves a margin around the cluster's box", () => {
  const visibleBox = getVisibleBox(createCamera(TOKYO_STATION, 8), SIZE);
  const camera = zoomToCluster([139.7, 35.66, 139.8, 35.7], 8, visibleBox);
  const { x } = toScreenPoint({ lat: 35.66, lng: 139.7 }, camera, SIZE);
  expect(x).toBeCloseTo(SIZE.width / 4);
});

test('a cluster whose box has no area gives a finite zoom', () => {
  const visibleBox = getVisibleBox(createCamera(TOKYO_STATION, 16), SIZE);
  expect(zoomToCluster([139.7, 35.6, 139.7, 35.6], 16, visibleBox).zoom).toBe(
    18
  );
});

test("the search box stays valid after a pan beyond the world's corner", () => {
  const camera = moveCamera(
    createCamera(TOKYO_STATION, 4),
    SIZE,
    { x: 0, y: 0 },
    { x: -9000, y: 9000 },
    1
  );
  const bbox = padBox(getVisibleBox(camera, SIZE), 0.2);
  expect(boundingBoxSchema.parse(bbox)[2]).toBe(180);
});
