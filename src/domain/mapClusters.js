import Supercluster from 'supercluster';

import { getDistanceM } from './distance';
import { getItemPrecision } from './mapItems';
import { getRegionForPoints } from './mapRegion';

/**
 * @typedef {object} MapCluster One marker, which stands for `count` items.
 * @property {string} id The smallest id of its items, which outlasts panning and most refreshes.
 * @property {number} lat
 * @property {number} lon
 * @property {number} count
 * @property {string | null} layer Null when its items belong to several layers.
 * @property {import('./mapItems').MapItem[] | null} items Null when they have several positions.
 * @property {number | null} clusterId The id within the index, when `items` is null.
 */

export const MAX_MARKER_COUNT = 150;

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
// Just below a whole zoom level, the markers of that level already fit side by side.
const ZOOM_TOLERANCE = 0.2;
const MIN_ZOOM = 1;
const MAX_ZOOM = 14;
// A region of this radius is at MAX_ZOOM or closer on every phone and at every latitude of Sweden.
const MIN_EXPANSION_RADIUS_M = 300;
// Keeps the outermost markers of an expanded cluster clear of the controls.
const EXPANSION_PADDING_FACTOR = 1.7;
const TOWN_CENTER_RADIUS_M = 2000;
// Markers just outside the viewport are mounted too, so that a short pan shows no empty edge.
const VIEWPORT_MARGIN_FACTOR = 1.2;

const mergeSummary = (summary, other) => {
  summary.id = other.id < summary.id ? other.id : summary.id;
  summary.count += other.count;
  summary.latSum += other.latSum;
  summary.lonSum += other.lonSum;
  summary.layer = other.layer === summary.layer ? summary.layer : null;
};

/** Many items share a municipality's point, and Supercluster indexes each point once. */
const createFeatures = (items) => {
  const featureByPosition = new Map();
  items.forEach((item) => {
    const { id, layer, lat, lon } = item;
    const position = `${lat},${lon}`;
    const summary = { id, layer, count: 1, latSum: lat, lonSum: lon };
    const properties = featureByPosition.get(position)?.properties;
    if (properties) {
      mergeSummary(properties, summary);
      properties.items.push(item);
    } else {
      featureByPosition.set(position, {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { ...summary, items: [item] },
      });
    }
  });
  return [...featureByPosition.values()];
};

// The position is the mean of the items, whereas Supercluster's is the mean of the indexed points.
const toCluster = ({ properties }) => ({
  id: properties.id,
  lat: properties.latSum / properties.count,
  lon: properties.lonSum / properties.count,
  count: properties.count,
  layer: properties.layer,
  items: properties.items ?? null,
  clusterId: properties.cluster_id ?? null,
});

const getBoundingBox = ({ lat, lon, latDelta, lonDelta }) => {
  const latOffset = (latDelta * VIEWPORT_MARGIN_FACTOR) / 2;
  const lonOffset = (lonDelta * VIEWPORT_MARGIN_FACTOR) / 2;
  return [lon - lonOffset, lat - latOffset, lon + lonOffset, lat + latOffset];
};

const getZoom = ({ lonDelta }, viewportWidth) => {
  const zoom = Math.log2((360 * viewportWidth) / (TILE_SIZE * lonDelta));
  return Math.min(MAX_ZOOM, Math.floor(zoom + ZOOM_TOLERANCE));
};

/** Splitting such items takes street zoom, at which the position of an area would look exact. */
const isWithinTownCenter = (items) => {
  const areaItem = items.find(getItemPrecision);
  return (
    Boolean(areaItem) && items.every((item) => getDistanceM(areaItem, item) <= TOWN_CENTER_RADIUS_M)
  );
};

/** Builds the cluster hierarchy of `items`, which is slow, for viewport queries, which are fast. */
export const createClusterIndex = (items) => {
  const index = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    map: ({ id, layer, count, latSum, lonSum }) => ({ id, layer, count, latSum, lonSum }),
    reduce: mergeSummary,
  }).load(createFeatures(items));

  /** Returns at most MAX_MARKER_COUNT clusters for `region`, shown `viewportWidth` points wide. */
  const findClusters = (region, viewportWidth) => {
    const boundingBox = getBoundingBox(region);
    let zoom = getZoom(region, viewportWidth);
    let features = index.getClusters(boundingBox, zoom);
    while (features.length > MAX_MARKER_COUNT && zoom > MIN_ZOOM) {
      zoom -= 1;
      features = index.getClusters(boundingBox, zoom);
    }
    return features.map(toCluster);
  };

  const listClusterItems = (cluster) =>
    cluster.items ??
    index.getLeaves(cluster.clusterId, Infinity).flatMap(({ properties }) => properties.items);

  /** Returns the region in which `cluster` splits, or null when its items belong in a list. */
  const getExpansionRegion = (cluster) => {
    const clusterItems = listClusterItems(cluster);
    const canSplit =
      !cluster.items &&
      index.getClusterExpansionZoom(cluster.clusterId) <= MAX_ZOOM &&
      !isWithinTownCenter(clusterItems);
    return canSplit
      ? getRegionForPoints(clusterItems, MIN_EXPANSION_RADIUS_M, EXPANSION_PADDING_FACTOR)
      : null;
  };

  return { findClusters, listClusterItems, getExpansionRegion };
};
