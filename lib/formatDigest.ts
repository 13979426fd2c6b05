import type { TFunction } from 'i18next';

import { parseDigestParams } from '@/domain/digest/digestParams';
import type { MessageParams } from '@/domain/operations/errors';

export function formatDigestSections(
  t: TFunction,
  params: MessageParams,
): { title: string; detail: string }[] {
  return parseDigestParams(params).map(({ section, count, names }) => ({
    title: t(`digestSections.${section}`, { count }),
    detail: names,
  }));
}

/** A digest whose sections are all from a newer release gets a generic title. */
export function formatDigest(t: TFunction, params: MessageParams): { title: string; detail: string } {
  const sections = formatDigestSections(t, params);
  return {
    title: sections.map(({ title }) => title).join(', ') || t('notificationKinds.digest'),
    detail: sections.map(({ detail }) => detail).join('; '),
  };
}
