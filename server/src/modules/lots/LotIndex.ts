import {
  calculateDistanceMeters,
  createBoxAround,
  EARTH_RADIUS_METERS,
  matchesLotFilter,
  MAX_UNCLUSTERED_LOT_COUNT,
  type BoundingBox,
  type Coordinates,
  type FilterableLot,
  type Lot,
  type LotCluster,
  type LotFilter,
} from '@komadome/core';
import type { LotRow } from '../../database/tables';
import { toLot } from './lots';
import { Quadtree, type CategorizedPoint, type PointQuery } from './Quadtree';

/** A bbox overlaps at most one more row and column of cells than this, which bounds a clustered result at 81 elements. */
const MAX_CELLS_PER_SIDE = 8;

interface IndexedLot extends CategorizedPoint<FilterableLot> {
  id: string;
  version: number;
  /** The Lot as UTF-8 JSON, serialised once for each change instead of once for each response. */
  json: Uint8Array;
}

interface DistanceMatch {
  lot: IndexedLot;
  distanceMeters: number;
}

type LotAtDistance = Lot & { distanceMeters: number };

export interface LotSearchMatches {
  serializedLots: Uint8Array[];
  clusters: LotCluster[];
}

// Buffer.from would allocate from a shared pool, of which each long-lived lot would retain a whole block.
const encoder = new TextEncoder();
const decoder = new TextDecoder();

function parseMatch({ lot, distanceMeters }: DistanceMatch): LotAtDistance {
  return Object.assign(JSON.parse(decoder.decode(lot.json)) as Lot, {
    distanceMeters,
  });
}

/** Every lot, held in this process's memory and searchable by position. */
export class LotIndex {
  private readonly quadtree = new Quadtree<FilterableLot, IndexedLot>();
  private readonly lotsById = new Map<string, IndexedLot>();
  private readonly categories = new Map<string, FilterableLot>();

  constructor(
    private readonly onChange: (lot: Lot, previousPosition: Coordinates) => void
  ) {}

  /** Ignores a row that is not newer than the indexed one, so rows may repeat and arrive in any order. */
  applyRow(row: LotRow): void {
    const previous = this.lotsById.get(row.id);
    if (previous) {
      if (previous.version >= row.version) {
        return;
      }
      this.quadtree.remove(previous);
    }
    const lot = toLot(row);
    const indexedLot: IndexedLot = {
      id: lot.id,
      lat: lot.lat,
      lng: lot.lng,
      category: this.getCategory(lot),
      version: row.version,
      json: encoder.encode(JSON.stringify(lot)),
    };
    this.lotsById.set(row.id, indexedLot);
    this.quadtree.insert(indexedLot);
    this.onChange(lot, previous ?? lot);
  }

  /** Each lot in bbox that matches filter is either in serializedLots or counted in one cluster. */
  search(bbox: BoundingBox, filter: LotFilter): LotSearchMatches {
    const query = this.createQuery(bbox, filter);
    const lots = this.quadtree.findPoints(query, MAX_UNCLUSTERED_LOT_COUNT);
    if (lots) {
      return { serializedLots: lots.map((lot) => lot.json), clusters: [] };
    }
    const [west, south, east, north] = bbox;
    const matches: LotSearchMatches = { serializedLots: [], clusters: [] };
    for (const summary of this.quadtree.summarizeCells(
      query,
      Math.max(east - west, north - south) / MAX_CELLS_PER_SIDE
    )) {
      const lot = summary.getSinglePoint();
      if (lot) {
        matches.serializedLots.push(lot.json);
      } else {
        matches.clusters.push(summary.toCluster());
      }
    }
    return matches;
  }

  /** Returns the lots within radiusMeters of center, nearest first. */
  listWithinRadius(center: Coordinates, radiusMeters: number): LotAtDistance[] {
    return this.findWithinRadius(center, radiusMeters, {}).map(parseMatch);
  }

  /** Returns up to count lots that match filter, nearest first. */
  listNearest(
    center: Coordinates,
    count: number,
    filter: LotFilter
  ): LotAtDistance[] {
    for (let radiusMeters = 1000; ; radiusMeters *= 2) {
      const matches = this.findWithinRadius(center, radiusMeters, filter);
      if (
        matches.length >= count ||
        radiusMeters > Math.PI * EARTH_RADIUS_METERS
      ) {
        return matches.slice(0, count).map(parseMatch);
      }
    }
  }

  private findWithinRadius(
    center: Coordinates,
    radiusMeters: number,
    filter: LotFilter
  ): DistanceMatch[] {
    const query = this.createQuery(
      createBoxAround(center, radiusMeters),
      filter
    );
    return (this.quadtree.findPoints(query, Infinity) ?? [])
      .map((lot) => ({
        lot,
        distanceMeters: calculateDistanceMeters(center, lot),
      }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort(
        (left, right) =>
          left.distanceMeters - right.distanceMeters ||
          (left.lot.id < right.lot.id ? -1 : 1)
      );
  }

  private getCategory({
    type,
    status,
    reservable,
    isListed,
  }: Lot): FilterableLot {
    const key = `${type}:${status}:${reservable}:${isListed}`;
    const category = this.categories.get(key) ?? {
      type,
      status,
      reservable,
      isListed,
    };
    this.categories.set(key, category);
    return category;
  }

  private createQuery(
    bbox: BoundingBox,
    filter: LotFilter
  ): PointQuery<FilterableLot> {
    const categories = [...this.categories.values()].filter((category) =>
      matchesLotFilter(category, filter)
    );
    return { bbox, categories: new Set(categories) };
  }
}
