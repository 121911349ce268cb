import { Emitter } from '../../src/utils/Emitter';
import { applyChange } from '../support/renderApp';

/** Gives a new watcher no position until reportPosition is called, as a device without a recent fix does. */
export class ManualGeolocationClient {
  positions = new Emitter();
  watchPosition = this.positions.subscribe;

  reportPosition(position) {
    return applyChange(() => this.positions.emit(position));
  }
}
