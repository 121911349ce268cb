import type { Coordinates } from '@komadome/core';
import type {
  LngLatBounds,
  ReadonlyLngLat,
  YMap,
  YMapLocationRequest,
  YMapMarker,
} from '@yandex/ymaps3-types';
import {
  ZOOM_RANGE,
  type MapCamera,
  type MapScene,
  type MapViewport,
} from '../protocol';
import { sendToApp } from './appBridge';
import {
  createMarkerElement,
  createPinElement,
  createStationElement,
} from './markerElements';

/** onUpdate fires for every frame of a movement; the viewport is reported once it has been still for this long. */
const REPORT_DELAY_MS = 120;

interface YandexLocation {
  center: ReadonlyLngLat;
  zoom: number;
  bounds: LngLatBounds;
}

function toLocationRequest({ center, zoom }: MapCamera): YMapLocationRequest {
  return { center: [center.lng, center.lat], zoom };
}

/** Yandex documents both corner orders for bounds. */
function toViewport({
  center: [lng, lat],
  zoom,
  bounds: [first, second],
}: YandexLocation): MapViewport {
  return {
    camera: { center: { lat, lng }, zoom },
    bbox: [
      Math.max(-180, Math.min(first[0], second[0])),
      Math.min(first[1], second[1]),
      Math.min(180, Math.max(first[0], second[0])),
      Math.max(first[1], second[1]),
    ],
  };
}

export class YandexMap {
  private readonly map: YMap;
  /** Keyed by the marker's serialised data, so that an unchanged marker keeps its element and focus. */
  private markers = new Map<string, YMapMarker>();
  private reportTimer: number | undefined;
  private cameraVersion = 0;

  constructor(container: HTMLElement, camera: MapCamera) {
    this.map = new ymaps3.YMap(container, {
      location: toLocationRequest(camera),
      theme: 'dark',
      zoomRange: ZOOM_RANGE,
      zoomRounding: 'smooth',
      worldOptions: { cycledX: false, cycledY: false },
      behaviors: ['drag', 'pinchZoom', 'scrollZoom', 'dblClick'],
    });
    this.map
      .addChild(new ymaps3.YMapDefaultSchemeLayer({}))
      .addChild(new ymaps3.YMapDefaultFeaturesLayer({}))
      .addChild(
        new ymaps3.YMapListener({
          onUpdate: ({ location }) => this.scheduleReport(location),
          onResize: () => this.scheduleReport(this.map),
        })
      );
  }

  setCamera(camera: MapCamera, cameraVersion: number): void {
    this.cameraVersion = cameraVersion;
    this.map.setLocation(toLocationRequest(camera));
    // An unchanged location may fire no onUpdate.
    this.scheduleReport(this.map);
  }

  setScene({ pins, stations, userPosition, destination }: MapScene): void {
    const previousMarkers = this.markers;
    this.markers = new Map();
    const addMarkers = <Item extends Coordinates>(
      items: Item[],
      zIndex: number,
      createElement: (item: Item) => HTMLElement
    ): void => {
      for (const item of items) {
        const key = JSON.stringify([zIndex, item]);
        let marker = previousMarkers.get(key);
        if (!marker) {
          marker = new ymaps3.YMapMarker(
            { coordinates: [item.lng, item.lat], zIndex },
            createElement(item)
          );
          this.map.addChild(marker);
        }
        previousMarkers.delete(key);
        this.markers.set(key, marker);
      }
    };

    addMarkers(stations, 0, createStationElement);
    addMarkers(destination ? [destination] : [], 1, () =>
      createMarkerElement('destination')
    );
    addMarkers(userPosition ? [userPosition] : [], 2, () =>
      createMarkerElement('user')
    );
    addMarkers(pins, 3, (pin) =>
      createPinElement(pin, () =>
        sendToApp({ type: 'pinPressed', pinId: pin.id })
      )
    );
    previousMarkers.forEach((marker) => this.map.removeChild(marker));
  }

  private scheduleReport(location: YandexLocation): void {
    window.clearTimeout(this.reportTimer);
    this.reportTimer = window.setTimeout(() => {
      // A hidden web view has no size, and its bounds no area.
      if (this.map.size.y > 0) {
        sendToApp({
          type: 'viewportChanged',
          viewport: toViewport(location),
          cameraVersion: this.cameraVersion,
        });
      }
    }, REPORT_DELAY_MS);
  }
}
