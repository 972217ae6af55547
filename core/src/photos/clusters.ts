import Supercluster from 'supercluster';

import { distanceKm, type Point } from '../geo/index.ts';
import { boundsOf, clamp, locator, NATIVE_BUDGET, type View, zoomLevelOf } from '../map/index.ts';
import type { Photo } from '../records/index.ts';

// The index is never asked past its last level, where photos of one spot would come apart and hide each other.
const CLUSTERING = { extent: 256, radius: 52, maxZoom: 17 };
const ONE_SPOT_KM = 0.15;

/** One pin. `face` is the photo that it shows. */
export type Cluster = Point & { face: Photo; count: number; photos: () => Photo[] };

type Index = Supercluster<{ photo: Photo }, Record<never, never>>;

const indexes = new WeakMap<readonly Photo[], Index>();

function indexOf(photos: readonly Photo[]): Index {
  const index =
    indexes.get(photos) ??
    (new Supercluster(CLUSTERING) as Index).load(
      photos.map((photo) => ({
        type: 'Feature',
        properties: { photo },
        geometry: { type: 'Point', coordinates: [photo.lon, photo.lat] },
      })),
    );
  indexes.set(photos, index);
  return index;
}

/** The pins in sight. Where a phone's map couldn't hold them all, they are gathered more widely, so no photo is left out. */
export function clustersIn(photos: readonly Photo[], view: View, zoom = zoomLevelOf(view)): Cluster[] {
  const index = indexOf(photos);
  const level = clamp(Math.floor(zoom), 0, CLUSTERING.maxZoom);
  const clusters = index
    .getClusters(boundsOf(view), level)
    .map(({ properties, geometry }): Cluster => {
      const [lon, lat] = geometry.coordinates;
      if ('photo' in properties)
        return { lat, lon, face: properties.photo, count: 1, photos: () => [properties.photo] };
      const members = (limit: number): Photo[] =>
        index.getLeaves(properties.cluster_id, limit).map((leaf) => leaf.properties.photo);
      return { lat, lon, face: members(1)[0], count: properties.point_count, photos: () => members(Infinity) };
    })
    .filter(locator(view));
  return clusters.length > NATIVE_BUDGET.pins && level > 0 ? clustersIn(photos, view, level - 1) : clusters;
}

/** Whether zooming in would fail to part these photos. */
export function shareOneSpot(photos: readonly Photo[]): boolean {
  return photos.every((photo) => distanceKm(photo, photos[0]) < ONE_SPOT_KM);
}
