import { Platform } from 'react-native';
import {
  getBrightnessLevel,
  setBrightnessLevel,
} from 'react-native-brightness-newarch';
import { NativeBrightnessController } from './NativeBrightnessController';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-brightness-newarch', () => ({
  getBrightnessLevel: jest.fn(),
  setBrightnessLevel: jest.fn(),
}));

const APPLY_DELAY_MS = 50;
let screenLevel;
let controller;

async function setBoosted(...values) {
  values.forEach((isBoosted) => controller.setBoosted(isBoosted));
  await jest.advanceTimersByTimeAsync(5_000);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  screenLevel = 0.3;
  controller = new NativeBrightnessController();
  jest.mocked(getBrightnessLevel).mockImplementation(async () => screenLevel);
  jest.mocked(setBrightnessLevel).mockImplementation((level) => {
    setTimeout(() => (screenLevel = Math.min(level, 1)), APPLY_DELAY_MS);
  });
});

test('restores the level from before the first of repeated boosts', async () => {
  await setBoosted(true);
  await setBoosted(true);
  expect(screenLevel).toBe(1);
  await setBoosted(false);
  expect(screenLevel).toBe(0.3);
});

test('restores when the boost ends before the level has been read', async () => {
  await setBoosted(true, false);
  expect(screenLevel).toBe(0.3);
});

test('keeps the original level when one code screen replaces another', async () => {
  await setBoosted(true);
  await setBoosted(false, true);
  expect(screenLevel).toBe(1);
  await setBoosted(false);
  expect(screenLevel).toBe(0.3);
});

test('restores a level that the user set between boosts', async () => {
  await setBoosted(true, false);
  screenLevel = 0.6;
  await setBoosted(true, false);
  expect(screenLevel).toBe(0.6);
});

test('does not boost when the level cannot be read', async () => {
  jest.mocked(getBrightnessLevel).mockRejectedValue(new Error('NO_ACTIVITY'));
  await setBoosted(true);
  expect(screenLevel).toBe(0.3);
});

test('restores a level below 1 on an Android device whose scale exceeds 255', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  screenLevel = 1024 / 255;
  await setBoosted(true, false);
  expect(screenLevel).toBeLessThan(1);
});
