import { cleanDigits } from './typed';

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const ANGLE = String.raw`(\d{1,3})°\s*(\d{1,2})['′]\s*([\d.]+)["″]\s*`;

// A link's `@` is only where the map was centred, so whatever names the place itself comes first.
const PAIRS = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&](?:q|query|ll|daddr|destination|coordinate)=(?:loc:)?${NUMBER},\s*${NUMBER}`,
  String.raw`map=\d+/${NUMBER}/${NUMBER}`,
  String.raw`(?:^|[^\d.-])${NUMBER}°?(?:\s*N)?(?:\s*[,،;]\s*|\s+)${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

const DEGREES = new RegExp(String.raw`${ANGLE}([NS])[\s,]*${ANGLE}([EW])`, 'i');

function degreesOf([degrees, minutes, seconds, side = '']: string[]): number {
  const value = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return Number((/[SW]/i.test(side) ? -value : value).toFixed(6));
}

/** `33.5138, 36.2765`, as a maps app copies it or as its links hold it. A short link holds none. */
export function parseMapPlace(typed: string): { lat: number; lng: number } | null {
  const text = cleanDigits(typed)
    .replaceAll('٫', '.')
    .replace(/%2C/gi, ',')
    .replace(/%20|\+/g, ' ');
  const angles = DEGREES.exec(text);
  const [lat = NaN, lng = NaN] = angles
    ? [angles.slice(1, 5), angles.slice(5)].map(degreesOf)
    : (PAIRS.map((pair) => pair.exec(text))
        .find(Boolean)
        ?.slice(1)
        .map(Number) ?? []);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
