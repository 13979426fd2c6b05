import { once } from 'es-toolkit';

export interface NumberSeparators {
  decimal: string;
  group: string;
}

export const US_SEPARATORS: NumberSeparators = { decimal: '.', group: ',' };

const getUsNumberFormat = once(() => new Intl.NumberFormat('en-US'));

let deviceSeparators = US_SEPARATORS;

/** Called by the app and the console at start. The server keeps `US_SEPARATORS`, so no handler may depend on them. */
export function setDeviceSeparators(separators: NumberSeparators): void {
  deviceSeparators = separators;
}

export function getDeviceSeparators(): NumberSeparators {
  return deviceSeparators;
}

/** Replaces the US separators between the digits of `text` with the device's. */
export function localizeSeparators(text: string): string {
  return text.replace(/(?<=\d)[.,](?=\d)/g, (mark) => deviceSeparators[mark === '.' ? 'decimal' : 'group']);
}

/** Returns a text such as "1,250.5", with up to three decimals. */
export function formatNumber(value: number): string {
  return localizeSeparators(getUsNumberFormat().format(value));
}

/** Returns the text of an input. Digits are not grouped, because deleting one from "2,500" would leave 2.5. */
export function formatNumberInput(value: number): string {
  return localizeSeparators(String(value));
}
