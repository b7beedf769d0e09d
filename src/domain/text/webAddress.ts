// React Native's URL class does not follow the standard, so addresses are read here.
const WEB_ADDRESS =
  /^(https?:\/\/(?:[^/?#\\\s]*@)?([^/?#:@\\\s]+)(?::\d+)?)(?:[/?#]|$)/i;

export function isWebAddress(address: string): boolean {
  return WEB_ADDRESS.test(address);
}

export function siteName(address: string): string {
  const host = WEB_ADDRESS.exec(address)?.[2] ?? '';
  return host.toLowerCase().replace(/^www\./, '');
}

/** Completes an address that starts at the host's root. Any other is returned as it is. */
export function onSameHost(base: string, address: string): string {
  return address.startsWith('/')
    ? (WEB_ADDRESS.exec(base)?.[1] ?? '') + address
    : address;
}

/** A release allows no cleartext, and feeds still link to http pages that serve https. */
export function overHttps(address: string): string {
  return address.replace(/^http:/i, 'https:');
}
