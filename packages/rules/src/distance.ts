export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MILES = 3958.76;

const RADIANS = Math.PI / 180;

/** The point in space, in miles from the Earth's centre. */
export function positionOf({ lat, lng }: Point): [x: number, y: number, z: number] {
  const fromAxis = EARTH_RADIUS_MILES * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lng * RADIANS),
    fromAxis * Math.sin(lng * RADIANS),
    EARTH_RADIUS_MILES * Math.sin(lat * RADIANS),
  ];
}

/**
 * Straight-line miles, which the database can index. From Scilly to Shetland that is about a mile
 * short of the distance over the ground, and within 100 miles a few yards.
 */
export function milesBetween(from: Point, to: Point): number {
  const [a, b] = [positionOf(from), positionOf(to)];
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}
