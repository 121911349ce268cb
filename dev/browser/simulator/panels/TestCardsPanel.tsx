import { formatCodeGroups } from '@komadome/core';
import type { ReactNode } from 'react';
import { TEST_CARDS } from '../../../testData';
import { SimulatorPanel } from '../controls';

export function TestCardsPanel(): ReactNode {
  return (
    <SimulatorPanel
      title="Test cards"
      hint="Use any future expiry, any CVC and any name."
    >
      <ul className="list">
        {Object.values(TEST_CARDS).map(({ number, label }) => (
          <li key={number}>
            <span>{label}</span>
            <code>{formatCodeGroups(number)}</code>
          </li>
        ))}
      </ul>
    </SimulatorPanel>
  );
}
