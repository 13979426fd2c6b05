const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the key under which a client's requests are limited: its IPv4 address or IPv6 /64 prefix. Google's
 * front end appends the peer's address to `X-Forwarded-For`; the client controls all earlier entries.
 */
export function getClientKey(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!address.includes(':') || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array.from({ length: IPV6_GROUP_COUNT - head.length - tail.length }, () => '0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
