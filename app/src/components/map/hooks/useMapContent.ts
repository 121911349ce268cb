import {
  isInBox,
  type Coordinates,
  type LotFilter,
  type Position,
} from '@komadome/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import type { MapViewport } from '../../../mapPage/protocol';
import { buildScene, type SceneLayout } from '../utils/buildScene';
import { createListing, type LotListing } from '../utils/lotListings';
import { useAreaLots, type AreaLots } from './useAreaLots';
import { usePlannedStay, type PlannedStay } from './usePlannedStay';

export interface MapContent extends SceneLayout {
  area: AreaLots;
  stay: PlannedStay;
  visibleListings: LotListing[];
  /** The number of lots in view that the server returned only as clusters. */
  clusteredCount: number;
}

/** Distances are from the destination, else from the user, else from the centre of the map. */
export function useMapContent(
  { camera, bbox }: MapViewport,
  filter: LotFilter,
  userPosition: Position | null,
  destination: Coordinates | null
): MapContent {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stay = usePlannedStay();
  const { zoom } = camera;
  const area = useAreaLots(bbox, zoom, filter);
  const { lots, clusters, stations } = area;
  const origin = destination ?? userPosition ?? camera.center;

  const listings = useMemo(
    () => lots.map((lot) => createListing(lot, origin, stay)),
    [lots, origin, stay]
  );
  const textContext = useMemo(
    () => ({ t, formatter, stay }),
    [t, formatter, stay]
  );
  const layout = useMemo(
    () =>
      buildScene(
        {
          listings,
          clusters,
          stations,
          userPosition,
          destination,
          origin,
          zoom,
        },
        textContext
      ),
    [
      listings,
      clusters,
      stations,
      userPosition,
      destination,
      origin,
      zoom,
      textContext,
    ]
  );

  return {
    ...layout,
    area,
    stay,
    visibleListings: listings.filter((listing) => isInBox(listing, bbox)),
    clusteredCount: clusters
      .filter((cluster) => isInBox(cluster, bbox))
      .reduce((totalCount, { count }) => totalCount + count, 0),
  };
}
