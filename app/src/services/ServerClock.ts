import { Emitter } from '../utils/Emitter';

declare const performance: { now(): number };

/** The server's time, kept by the monotonic clock. Until the first response it is the device's time less its last known error. */
export class ServerClock {
  readonly adjustments = new Emitter();
  private offsetMs = Date.now() - performance.now();
  private wallClockOffsetMs = this.offsetMs;

  getTimeMs(): number {
    return Math.round(performance.now() + this.offsetMs);
  }

  /** Returns how far the device's wall clock is ahead of the server's. */
  getDeviceClockErrorMs(): number {
    return Date.now() - this.getTimeMs();
  }

  /** Call at launch with the last value of getDeviceClockErrorMs, so that the time is right without a connection. */
  restoreDeviceClockError(errorMs: number): void {
    this.adjust(this.getDeviceClockErrorMs() - errorMs);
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
