import {
  calculateDistanceMeters,
  type GeocodeResult,
  type LotFilter,
} from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';
import { useFormatter } from '../../../hooks/useFormatter';
import { ZOOM_RANGE } from '../../../mapPage/protocol';
import { createCamera, zoomToCluster } from '../utils/camera';
import type { LotListing, SortOrder } from '../utils/lotListings';
import { getSingleListing, type PinGroup } from '../utils/markerLayout';
import { useMapContent, type MapContent } from './useMapContent';
import { useMapViewport, type ViewportControl } from './useMapViewport';

const MUNICIPALITY_ZOOM = 13.5;
/** Pins within this distance of each other overlap at every zoom. */
const MIN_SEPARABLE_METERS = 5;

export interface LotMap extends MapContent {
  viewport: ViewportControl;
  devicePosition: DevicePosition;
  filter: LotFilter;
  setFilter(filter: LotFilter): void;
  sortOrder: SortOrder;
  setSortOrder(sortOrder: SortOrder): void;
  destination: GeocodeResult | null;
  selectDestination(destination: GeocodeResult): void;
  searchText: string;
  /** Also clears the destination. */
  changeSearchText(text: string): void;
  /** The lots of a pressed cluster that zooming cannot separate. */
  overlappingListings: LotListing[] | null;
  dismissOverlappingListings(): void;
  pressPin(pinId: string): void;
  openLot(lotId: string): void;
}

function canZoomSeparate(group: PinGroup, zoom: number): boolean {
  const corner = { lng: group.bbox[0], lat: group.bbox[1] };
  return (
    group.listings.length < group.count ||
    (zoom < ZOOM_RANGE.max &&
      calculateDistanceMeters(group, corner) > MIN_SEPARABLE_METERS)
  );
}

export function useLotMap(): LotMap {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const devicePosition = useDevicePosition();
  const viewport = useMapViewport(devicePosition);
  const [filter, setFilter] = useState<LotFilter>({});
  const [sortOrder, setSortOrder] = useState<SortOrder>('distance');
  const [searchText, setSearchText] = useState('');
  const [destination, setDestination] = useState<GeocodeResult | null>(null);
  const [overlappingListings, setOverlappingListings] = useState<
    LotListing[] | null
  >(null);
  const content = useMapContent(
    viewport,
    filter,
    devicePosition.position,
    destination
  );

  function openLot(lotId: string): void {
    setOverlappingListings(null);
    navigation.navigate('LotDetail', { lotId });
  }

  function pressPin(pinId: string): void {
    const group = content.groupsByPinId.get(pinId);
    if (!group) {
      return;
    }
    const listing = getSingleListing(group);
    const { zoom } = viewport.camera;
    if (listing) {
      openLot(listing.id);
    } else if (canZoomSeparate(group, zoom)) {
      viewport.setCamera(zoomToCluster(group.bbox, zoom, viewport.bbox));
    } else {
      setOverlappingListings(group.listings);
    }
  }

  function selectDestination(result: GeocodeResult): void {
    setSearchText(formatter.localize(result.name, result.nameEn));
    viewport.setCamera(
      createCamera(
        result,
        result.kind === 'municipality' ? MUNICIPALITY_ZOOM : undefined
      )
    );
    setDestination(result.lotId ? null : result);
    if (result.lotId) {
      openLot(result.lotId);
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setDestination(null);
  }

  return {
    ...content,
    viewport,
    devicePosition,
    filter,
    setFilter,
    sortOrder,
    setSortOrder,
    destination,
    selectDestination,
    searchText,
    changeSearchText,
    overlappingListings,
    dismissOverlappingListings: () => setOverlappingListings(null),
    pressPin,
    openLot,
  };
}
