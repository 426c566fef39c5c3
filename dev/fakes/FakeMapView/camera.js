import { RADIANS_PER_DEGREE } from '../../../src/domain/distance';

/**
 * A world position is `{ x, y }` in Web Mercator, from 0 to 1. A camera is the world position at the
 * centre of the view, with `scale`, the width of the world in points. A size is `{ width, height }`.
 */

const MAX_LATITUDE = 85;
const MIN_SCALE = 2 ** 10;
const MAX_SCALE = 2 ** 24;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const toWorldPosition = ({ lat, lon }) => {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
};

const getLatitude = (worldY) =>
  Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;

export const toScreenPosition = ({ x, y }, camera, size) => ({
  x: (x - camera.x) * camera.scale + size.width / 2,
  y: (y - camera.y) * camera.scale + size.height / 2,
});

export const projectPoint = (point, camera, size) =>
  toScreenPosition(toWorldPosition(point), camera, size);

/** Returns the closest camera that shows all of `region`. */
export const getCameraForRegion = ({ lat, lon, latDelta, lonDelta }, size) => {
  const northWest = toWorldPosition({ lat: lat + latDelta / 2, lon: lon - lonDelta / 2 });
  const southEast = toWorldPosition({ lat: lat - latDelta / 2, lon: lon + lonDelta / 2 });
  const scale = Math.min(
    size.width / (southEast.x - northWest.x),
    size.height / (southEast.y - northWest.y),
  );
  return {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
    scale: clamp(scale, MIN_SCALE, MAX_SCALE),
  };
};

export const getCameraRegion = ({ x, y, scale }, size) => {
  const north = getLatitude(y - size.height / 2 / scale);
  const south = getLatitude(y + size.height / 2 / scale);
  return {
    lat: (north + south) / 2,
    lon: (x - 0.5) * 360,
    latDelta: north - south,
    lonDelta: (size.width / scale) * 360,
  };
};

export const panCamera = ({ x, y, scale }, offsetX, offsetY) => ({
  x: clamp(x - offsetX / scale, 0, 1),
  y: clamp(y - offsetY / scale, 0, 1),
  scale,
});

/** Multiplies the scale by `factor`. The screen position `focus` keeps its world position. */
export const zoomCamera = (camera, factor, focus, size) => {
  const offsetX = focus.x - size.width / 2;
  const offsetY = focus.y - size.height / 2;
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  return panCamera({ ...panCamera(camera, -offsetX, -offsetY), scale }, offsetX, offsetY);
};

export const interpolateCamera = (start, end, fraction) => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
  scale: 1 / (1 / start.scale + (1 / end.scale - 1 / start.scale) * fraction),
});
