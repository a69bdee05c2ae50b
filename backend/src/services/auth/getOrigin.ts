import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * The network that a call came from. Google's front end appends the peer's address to
 * X-Forwarded-For; the entries before it are client-supplied. An IPv6 subscriber holds a whole /64.
 */
export function getOrigin(forwardedFor: string | undefined, socketAddress = ''): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() || socketAddress;
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
