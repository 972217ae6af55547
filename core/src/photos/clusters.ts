import Supercluster from 'supercluster';

import { distanceKm } from '../geo/index.ts';
import { boundsOf, clamp, locator, NATIVE_BUDGET, type View, zoomLevelOf } from '../map/index.ts';
import type { Photo } from '../records/index.ts';

// The index is never asked past its last level, where photos of one spot would come apart and hide each other.
const CLUSTERING = { extent: 256, radius: 52, maxZoom: 17 };
const ONE_SPOT_KM = 0.15;

/** One pin. It shows `face`, the photo nearest its middle, and stands where that was taken: the middle may be out at sea. */
export type Cluster = { face: Photo; photos: Photo[] };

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
  const locate = locator(view);
  const clusters = index
    .getClusters(boundsOf(view), level)
    .map(({ properties, geometry }): Cluster => {
      if ('photo' in properties) return { face: properties.photo, photos: [properties.photo] };
      const [lon, lat] = geometry.coordinates;
      const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.photo);
      const distances = members.map((photo) => distanceKm(photo, { lat, lon }));
      return { face: members[distances.indexOf(distances.reduce((a, b) => Math.min(a, b)))], photos: members };
    })
    .filter(({ face }) => locate(face));
  return clusters.length > NATIVE_BUDGET.pins && level > 0 ? clustersIn(photos, view, level - 1) : clusters;
}

/** Whether zooming in would fail to part these photos. */
export function shareOneSpot(photos: readonly Photo[]): boolean {
  return photos.every((photo) => distanceKm(photo, photos[0]) < ONE_SPOT_KM);
}
