import type { Position } from '@komadome/core';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { GeolocationClient } from '../GeolocationClient';

const SHARED_OPTIONS = {
  enableHighAccuracy: true,
  // Android's location dialog pauses the app, which restarts the watch and would show the dialog again.
  showLocationDialog: false,
  forceRequestLocation: true,
};
const FIRST_POSITION_OPTIONS = {
  ...SHARED_OPTIONS,
  maximumAge: 10_000,
  timeout: 15_000,
};
const WATCH_OPTIONS = {
  ...SHARED_OPTIONS,
  distanceFilter: 5,
  interval: 5_000,
  fastestInterval: 2_000,
};

export class NativeGeolocationClient implements GeolocationClient {
  watchPosition(listener: (position: Position | null) => void): () => void {
    let isAwaitingFirstPosition = true;
    let stopWatch: () => void;

    function reportPosition({ coords }: GeoPosition): void {
      isAwaitingFirstPosition = false;
      listener({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyMeters: coords.accuracy,
      });
    }

    function startWatch(): void {
      const watchId = Geolocation.watchPosition(
        reportPosition,
        handleWatchError,
        WATCH_OPTIONS
      );
      stopWatch = () => Geolocation.clearWatch(watchId);
    }

    function handleWatchError(): void {
      if (Platform.OS === 'android') {
        // A watch that starts while location is off never recovers, and Quick Settings does not pause the app.
        stopWatch();
        const timer = setTimeout(startWatch, WATCH_OPTIONS.interval);
        stopWatch = () => clearTimeout(timer);
        listener(null);
      } else if (isAwaitingFirstPosition) {
        // iOS also reports a momentary loss of signal as an error, and keeps trying.
        listener(null);
      }
    }

    startWatch();
    // Watches share one native stream, which has no timeout and does not repeat its last position.
    Geolocation.getCurrentPosition(
      (position) => isAwaitingFirstPosition && reportPosition(position),
      () => isAwaitingFirstPosition && listener(null),
      FIRST_POSITION_OPTIONS
    );

    return () => {
      isAwaitingFirstPosition = false;
      stopWatch();
    };
  }
}
