import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/common/DoubleTapGuard';
import { advanceTime, press } from '../support/renderApp';

export async function pressGuardedButton(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await press(name);
}
