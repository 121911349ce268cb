import { toTokyoDate, toTokyoTime } from '@komadome/core';
import type { ReactNode } from 'react';
import { SimulatorPanel } from '../controls';
import { callDevRoute } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

const STEP_SECONDS = {
  '+61 s': 61,
  '+16 min': 960,
  '+1 h': 3600,
  '+1 day': 86_400,
};

export function ClockPanel(): ReactNode {
  const { setForeground } = useSimulator();
  const { renderButton, display } = usePanelActions();

  async function advanceClock(advanceSeconds: number): Promise<string> {
    setForeground(false);
    const { now } = await callDevRoute<{ now: string }>('clock', {
      advanceSeconds,
    }).finally(() => setForeground(true));
    return `It is now ${toTokyoDate(now)} ${toTokyoTime(now)} in Tokyo.`;
  }

  return (
    <SimulatorPanel
      title="Server clock"
      hint="The app spends the skipped time in the background."
    >
      <div className="row">
        {Object.entries(STEP_SECONDS).map(([label, seconds]) =>
          renderButton(label, () => advanceClock(seconds))
        )}
      </div>
      {display}
    </SimulatorPanel>
  );
}
