import { getConnInfo } from '@hono/node-server/conninfo';
import ipaddr from 'ipaddr.js';

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix, which is what one subscriber controls.
 * Each of `trustedProxyCount` proxies appends to X-Forwarded-For; earlier entries are the caller's
 * own text and are ignored.
 */
export function getClientNetwork(context, trustedProxyCount) {
  const peerAddress = getConnInfo(context).remote.address;
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const clientAddress = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount)?.trim();
  const validAddress = [clientAddress, peerAddress].find((text) => text && ipaddr.isValid(text));
  // A socket that has already closed has no peer address.
  if (!validAddress) return 'unknown';
  const address = ipaddr.process(validAddress);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}
