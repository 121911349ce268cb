import { Emitter } from '../utils/Emitter';

declare const performance: { now(): number };

/** The server's time, kept by the monotonic clock. It equals the device's time until the first response. */
export class ServerClock {
  readonly adjustments = new Emitter();
  private offsetMs = Date.now() - performance.now();
  private wallClockOffsetMs = this.offsetMs;

  getTimeMs(): number {
    return Math.round(performance.now() + this.offsetMs);
  }

  /** The true time is between serverTimeMs and serverTimeMs + roundTripMs; an estimate in that range is kept. */
  synchronise(serverTimeMs: number, roundTripMs: number): void {
    const estimateMs = this.getTimeMs();
    this.adjust(
      Math.min(Math.max(estimateMs, serverTimeMs), serverTimeMs + roundTripMs) -
        estimateMs
    );
  }

  /** The monotonic clock stops while the device sleeps. Call on resume to add the time that the wall clock counted. */
  addSuspendedTime(): void {
    this.adjust(
      Math.max(0, Date.now() - performance.now() - this.wallClockOffsetMs)
    );
  }

  /** Returns a function that measures the monotonic time since this call. */
  startStopwatch(): () => number {
    const startMs = performance.now();
    return () => performance.now() - startMs;
  }

  private adjust(correctionMs: number): void {
    this.wallClockOffsetMs = Date.now() - performance.now();
    if (correctionMs !== 0) {
      this.offsetMs += correctionMs;
      this.adjustments.emit();
    }
  }
}
