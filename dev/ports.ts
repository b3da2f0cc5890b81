/** The API and the basemap listen on the two ports after the one that serves the app. */
export function getPorts(appPort: number) {
  return { app: appPort, api: appPort + 1, basemap: appPort + 2 };
}
