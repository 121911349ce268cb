import type { Coordinates, LotCluster } from '@komadome/core';

/** The count, mean position and bounds of a set of points. */
export class PointSummary<Point extends Coordinates> {
  private count = 0;
  private lastPoint: Point | null = null;
  private latSum = 0;
  private lngSum = 0;
  private west = Infinity;
  private south = Infinity;
  private east = -Infinity;
  private north = -Infinity;

  add(point: Point): void {
    this.count += 1;
    this.lastPoint = point;
    this.latSum += point.lat;
    this.lngSum += point.lng;
    this.extendBounds(point.lat, point.lng);
  }

  /** other must not be empty. */
  merge(other: PointSummary<Point>): void {
    this.count += other.count;
    this.lastPoint = other.lastPoint;
    this.latSum += other.latSum;
    this.lngSum += other.lngSum;
    this.extendBounds(other.south, other.west);
    this.extendBounds(other.north, other.east);
  }

  /** Returns null unless the set has exactly one point. */
  getSinglePoint(): Point | null {
    return this.count === 1 ? this.lastPoint : null;
  }

  toCluster(): LotCluster {
    return {
      lat: this.latSum / this.count,
      lng: this.lngSum / this.count,
      count: this.count,
      bbox: [this.west, this.south, this.east, this.north],
    };
  }

  private extendBounds(lat: number, lng: number): void {
    this.west = Math.min(this.west, lng);
    this.south = Math.min(this.south, lat);
    this.east = Math.max(this.east, lng);
    this.north = Math.max(this.north, lat);
  }
}
