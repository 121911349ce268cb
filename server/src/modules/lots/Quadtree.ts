import { isInBox, type BoundingBox, type Coordinates } from '@komadome/core';
import { PointSummary } from './PointSummary';

const LEAF_CAPACITY = 32;
/** About 1 m. A leaf this small is not split, so any number of points can share a position. */
const MIN_CELL_DEGREES = 1e-5;

export interface CategorizedPoint<Category> extends Coordinates {
  /** Compared by identity. Summaries are cached for each category, so there should be few. */
  category: Category;
}

export interface PointQuery<Category> {
  bbox: BoundingBox;
  categories: ReadonlySet<Category>;
}

/** A square cell that holds either points or four child cells. An insert or removal touches one path of cells. */
export class Quadtree<Category, Point extends CategorizedPoint<Category>> {
  private points: Point[] = [];
  private children: Quadtree<Category, Point>[] = [];
  /** null after a change, until a query needs it. */
  private summaries: Map<Category, PointSummary<Point>> | null = null;

  constructor(
    private readonly west = -180,
    private readonly south = -180,
    private readonly sizeDegrees = 360
  ) {}

  insert(point: Point): void {
    const leaf = this.invalidatePath(point);
    leaf.points.push(point);
    if (
      leaf.points.length > LEAF_CAPACITY &&
      leaf.sizeDegrees > MIN_CELL_DEGREES
    ) {
      leaf.split();
    }
  }

  remove(point: Point): void {
    const leaf = this.invalidatePath(point);
    leaf.points = leaf.points.filter((other) => other !== point);
  }

  /** Returns the matching points, or null when there are more than limit. */
  findPoints(query: PointQuery<Category>, limit: number): Point[] | null {
    const points: Point[] = [];
    this.traverse(
      query,
      () => points.length <= limit,
      (point) => points.push(point)
    );
    return points.length <= limit ? points : null;
  }

  /** Groups the matching points by the smallest cells that are at least minCellDegrees wide. */
  summarizeCells(
    query: PointQuery<Category>,
    minCellDegrees: number
  ): PointSummary<Point>[] {
    const depth = Math.floor(
      Math.log2(this.sizeDegrees / Math.max(minCellDegrees, MIN_CELL_DEGREES))
    );
    const cellDegrees = this.sizeDegrees / 2 ** depth;
    const groups = new Map<number, PointSummary<Point>>();
    const getGroup = (lat: number, lng: number): PointSummary<Point> => {
      const key =
        Math.floor((lng - this.west) / cellDegrees) * 2 ** depth +
        Math.floor((lat - this.south) / cellDegrees);
      return getOrCreateSummary(groups, key);
    };
    this.traverse(
      query,
      (cell) => {
        if (cell.sizeDegrees > cellDegrees || !cell.isInside(query.bbox)) {
          return true;
        }
        for (const [category, summary] of cell.getSummaries()) {
          if (query.categories.has(category)) {
            getGroup(cell.south, cell.west).merge(summary);
          }
        }
        return false;
      },
      (point) => getGroup(point.lat, point.lng).add(point)
    );
    return [...groups.values()];
  }

  private traverse(
    query: PointQuery<Category>,
    shouldEnter: (cell: Quadtree<Category, Point>) => boolean,
    onMatch: (point: Point) => void
  ): void {
    if (!this.intersects(query.bbox) || !shouldEnter(this)) {
      return;
    }
    for (const point of this.points) {
      if (isInBox(point, query.bbox) && query.categories.has(point.category)) {
        onMatch(point);
      }
    }
    for (const child of this.children) {
      child.traverse(query, shouldEnter, onMatch);
    }
  }

  private getSummaries(): Map<Category, PointSummary<Point>> {
    if (!this.summaries) {
      this.summaries = new Map();
      for (const point of this.points) {
        getOrCreateSummary(this.summaries, point.category).add(point);
      }
      for (const child of this.children) {
        for (const [category, summary] of child.getSummaries()) {
          getOrCreateSummary(this.summaries, category).merge(summary);
        }
      }
    }
    return this.summaries;
  }

  /** Clears the summaries of the cells that contain point, and returns the leaf among them. */
  private invalidatePath(point: Point): Quadtree<Category, Point> {
    this.summaries = null;
    const halfDegrees = this.sizeDegrees / 2;
    const childIndex =
      Number(point.lng >= this.west + halfDegrees) +
      2 * Number(point.lat >= this.south + halfDegrees);
    return this.children[childIndex]?.invalidatePath(point) ?? this;
  }

  private split(): void {
    const halfDegrees = this.sizeDegrees / 2;
    this.children = [this.south, this.south + halfDegrees].flatMap((south) =>
      [this.west, this.west + halfDegrees].map(
        (west) => new Quadtree<Category, Point>(west, south, halfDegrees)
      )
    );
    this.points.splice(0).forEach((point) => this.insert(point));
  }

  private intersects(bbox: BoundingBox): boolean {
    return (
      this.west + this.sizeDegrees >= bbox[0] &&
      this.south + this.sizeDegrees >= bbox[1] &&
      this.west <= bbox[2] &&
      this.south <= bbox[3]
    );
  }

  private isInside(bbox: BoundingBox): boolean {
    return (
      this.west >= bbox[0] &&
      this.south >= bbox[1] &&
      this.west + this.sizeDegrees <= bbox[2] &&
      this.south + this.sizeDegrees <= bbox[3]
    );
  }
}

function getOrCreateSummary<Key, Point extends Coordinates>(
  summaries: Map<Key, PointSummary<Point>>,
  key: Key
): PointSummary<Point> {
  let summary = summaries.get(key);
  if (!summary) {
    summary = new PointSummary();
    summaries.set(key, summary);
  }
  return summary;
}
