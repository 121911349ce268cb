import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import {
  getBrightnessLevel,
  setBrightnessLevel,
} from 'react-native-brightness-newarch';
import type { BrightnessController } from '../BrightnessController';
import { SerialQueue } from './SerialQueue';

/** A level is applied asynchronously, so a read this soon after a restore can still return 1. */
const RESTORE_LATENCY_MS = 1_000;

/** For any level below 1, MainActivity.kt returns the window to the system's brightness. */
const MAX_ANDROID_RESTORE_LEVEL = 0.99;

export class NativeBrightnessController implements BrightnessController {
  private readonly queue = new SerialQueue();
  private isBoosted = false;
  private originalLevel: number | null = null;
  private restoredAtMs = -Infinity;

  setBoosted(isBoosted: boolean): void {
    if (isBoosted !== this.isBoosted) {
      this.isBoosted = isBoosted;
      void this.queue.runTask(() =>
        isBoosted ? this.boostLevel() : this.restoreLevel()
      );
    }
  }

  setKeptAwake(isKeptAwake: boolean): void {
    if (isKeptAwake) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }

  /** Changes nothing when the level cannot be read, because it could not be restored. */
  private async boostLevel(): Promise<void> {
    if (Date.now() - this.restoredAtMs > RESTORE_LATENCY_MS) {
      this.originalLevel = await getBrightnessLevel().catch(() => null);
    }
    if (this.originalLevel !== null) {
      setBrightnessLevel(1);
    }
  }

  private restoreLevel(): void {
    if (this.originalLevel !== null) {
      const maxLevel =
        Platform.OS === 'android' ? MAX_ANDROID_RESTORE_LEVEL : 1;
      setBrightnessLevel(Math.min(this.originalLevel, maxLevel));
      this.restoredAtMs = Date.now();
    }
  }
}
