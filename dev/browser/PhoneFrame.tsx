import { type CSSProperties, useSyncExternalStore } from 'react';

import { BILLING_SCENARIOS, type FakeBilling, parseBillingScenario } from '../fakes/fakeBilling';

/** Shows the app in an iframe, so that its window has the size of a phone. */
export function PhoneFrame({ billing }: { billing: FakeBilling }) {
  const scenario = useSyncExternalStore(billing.subscribeToUpdates, billing.getScenario);

  return (
    <main style={styles.page}>
      <iframe title="Wayside" src={location.href} style={styles.phone} />
      <aside style={styles.controls}>
        <h1>Wayside preview</h1>
        <p>
          Import a file from <code>dev/sample-routes</code>, or draw a route. An export is saved as
          a download.
        </p>
        <label>
          Fake store
          <select
            value={scenario}
            onChange={(event) => billing.setScenario(parseBillingScenario(event.target.value))}
            style={styles.select}
          >
            {BILLING_SCENARIOS.map(({ name, description }) => (
              <option key={name} value={name}>
                {description}
              </option>
            ))}
          </select>
        </label>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    overflow: 'auto',
    background: '#E3DCCD',
    color: '#1B2528',
    font: '16px/1.4 system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 96vh)',
    border: 0,
    borderRadius: 24,
    boxShadow: '0 8px 32px #101A1C40',
  },
  controls: { width: 280 },
  select: { display: 'block', width: '100%', marginTop: 4, padding: 8, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
