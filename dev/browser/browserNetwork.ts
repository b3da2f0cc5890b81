import type { NetworkService } from '@lib/system';

const PROBE_INTERVAL_MS = 1000;

/** Probes the local server, because `navigator.onLine` is false on a computer with no internet. */
export function createBrowserNetwork(apiUrl: string): NetworkService {
  return {
    subscribeToStatus(listener) {
      const probeServer = () =>
        fetch(`${apiUrl}/healthz`).then(
          (response) => listener(response.ok),
          () => listener(false),
        );
      void probeServer();
      const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
