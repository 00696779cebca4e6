/** Returns the address of the dev API, which runs on the same machine as the bundler. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}
