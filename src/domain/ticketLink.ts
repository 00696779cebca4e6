const HTTPS_SCHEME_PATTERN = /^https:\/\//i;

/** Returns `ticketUrl` if it is https, with the scheme in lower case as Android requires. */
export function getTicketLink(ticketUrl: string | null): string | null {
  return ticketUrl !== null && HTTPS_SCHEME_PATTERN.test(ticketUrl)
    ? ticketUrl.replace(HTTPS_SCHEME_PATTERN, 'https://')
    : null;
}
