import { act } from '@testing-library/react-native';
import { setForeground } from '../support/renderApp';

/** Leaves the app in the background for durationMs. Nothing renders meanwhile, so it is faster than advanceTime. */
export async function suspendApp(durationMs) {
  await setForeground(false);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await setForeground(true);
}
