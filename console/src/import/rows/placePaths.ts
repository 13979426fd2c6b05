import { foldText } from '@/domain/text';

/** A slash separates only beside a space, so that "Bay 3/4" is one name. */
const PATH_SEPARATOR = /[›>]| \/|\/ /;

export function splitPlaceName(placeName: string): string[] {
  return placeName
    .split(PATH_SEPARATOR)
    .map((segment) => segment.trim())
    .filter(Boolean);
}

export function joinPlacePath(path: readonly string[]): string {
  return path.join(' › ');
}

/** Returns the form in which names are compared: without case, accents or repeated spaces. */
export function toNameKey(name: string): string {
  return foldText(name).replace(/\s+/g, ' ');
}

export function toPlaceKey(placeName: string): string {
  return toNameKey(splitPlaceName(placeName).join('>'));
}
