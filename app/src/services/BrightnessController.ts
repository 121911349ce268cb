/** Both methods are idempotent. */
export interface BrightnessController {
  /** Sets the app's window to full brightness, or restores the brightness from before. */
  setBoosted(isBoosted: boolean): void;
  setKeptAwake(isKeptAwake: boolean): void;
}
