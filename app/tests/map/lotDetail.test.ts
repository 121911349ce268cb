import { screen } from '@testing-library/react-native';
import { buildDirectionsUrl } from '../../src/components/map/utils/buildDirectionsUrl';
import { press } from '../support/renderApp';
import { buildLot, openMap } from './openMap';

async function openLotDetail(fields, serviceOverrides) {
  await openMap({ lots: [buildLot(fields)], serviceOverrides });
  await press(/^Yaesu ·/);
}

test('lists the session cap and the grace period, and applies both to the estimate', async () => {
  await openLotDetail({
    graceMinutes: 30,
    sessionFeeCap: { maxYen: 1000, periodHours: null, isRecurring: false },
  });
  for (const text of [
    'Until midnight',
    'Applies once',
    'Stays up to 30 min',
    '¥1,000',
  ]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  await press('1 h', 'radio');
  await press('Shorter stay');
  expect(screen.getByText('Until 14:50')).toBeTruthy();
  expect(screen.getAllByText('¥0')).toHaveLength(2);
});

test('a lot without a tariff or app payment has no estimate and offers only Directions', async () => {
  await openLotDetail({
    feeRules: [],
    appPayable: false,
    available: null,
    status: 'unknown',
  });
  expect(screen.getByText(/Check the sign at the lot/)).toBeTruthy();
  expect(screen.getByText("This lot doesn't report free spaces.")).toBeTruthy();
  expect(screen.queryByText(/^(Estimated fee|Pay here|Reserve)$/)).toBeNull();
  expect(screen.getByText('Directions')).toBeTruthy();
});

test('reports that no maps app could open the directions', async () => {
  const linkHandler = {
    openUrl: () => Promise.reject(new Error('No activity handles the URL')),
    getLaunchUrl: async () => null,
    subscribe: () => () => {},
  };
  await openLotDetail({}, { linkHandler });
  await press('Directions');
  expect(screen.getByText(/Couldn't open a maps app/)).toBeTruthy();
});

test('directions on Android use a geo: URI', () => {
  expect(buildDirectionsUrl(buildLot(), 'android')).toBe(
    'geo:35.67905,139.76935?q=35.67905,139.76935'
  );
});
