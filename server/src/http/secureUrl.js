const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** True for an https URL, or an http URL on the loopback interface. */
export function isSecureUrl(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const { protocol, hostname } = new URL(text);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname))
  );
}
