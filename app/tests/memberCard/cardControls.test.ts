import { screen } from '@testing-library/react-native';
import { FULL_MEMBER } from '../support/entities';
import { advanceTime, press, setForeground } from '../support/renderApp';
import { launchMemberApp } from './launchMemberApp';

test('boosts the brightness only while the Card tab is active', async () => {
  const { device } = await launchMemberApp();
  await press('Card', 'tab');
  expect(device.state.isBrightnessBoosted).toBe(true);

  await setForeground(false);
  expect(device.state.isBrightnessBoosted).toBe(false);
  await setForeground(true);
  expect(device.state.isBrightnessBoosted).toBe(true);

  await press('Home', 'tab');
  expect(device.state).toMatchObject({
    isBrightnessBoosted: false,
    isKeptAwake: false,
  });
});

test('the brightness switch lasts across launches, and an enlarged code overrides it', async () => {
  const { device, relaunch } = await launchMemberApp();
  await press('Card', 'tab');
  await press('Max brightness', 'switch');

  await relaunch();
  await press('Card', 'tab');
  expect(device.state).toMatchObject({
    isBrightnessBoosted: false,
    isKeptAwake: true,
  });

  await press('Enlarge barcode');
  expect(device.state.isBrightnessBoosted).toBe(true);
  await press('Close');
  expect(device.state.isBrightnessBoosted).toBe(false);
});

test('a tap copies memberNo without spaces and confirms it briefly', async () => {
  const { device } = await launchMemberApp();
  await press('Card', 'tab');

  await press(/Copy member number/);
  expect(device.state.clipboardText).toBe(FULL_MEMBER.memberNo);
  expect(screen.getByText('Number copied')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.getByText('1000 2345 6782')).toBeOnTheScreen();
});
