import type { Clock } from '../../../server/src/support/Clock';
import type { FakeCollection } from './FakeState';

/** baseClock plus an offset that only moves forward. */
export class FakeClock implements Clock {
  constructor(
    private readonly baseClock: Clock,
    private readonly state: FakeCollection<number>
  ) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.getOffsetMs());
  }

  async advance(durationMs: number): Promise<void> {
    await this.state.set(
      'offsetMs',
      this.getOffsetMs() + Math.round(durationMs)
    );
  }

  private getOffsetMs(): number {
    return this.state.get('offsetMs') ?? 0;
  }
}
