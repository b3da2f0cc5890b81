import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@state/services';

import { createTestServices, type TestServices, type TestServicesOptions } from './testServices';

// Longer than every transition and shorter than a snackbar.
const SETTLE_DURATION_MS = 500;

export interface RenderAppOptions extends TestServicesOptions {
  initialUrl?: string;
  /** Prepared services, or those of an earlier render to simulate a restart. */
  services?: TestServices;
}

/** Advances the fake timers that renderRouter installs, and runs the promises that they release. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  // React applies the updates of an act() scope at its end, so due promises get their own scope.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app and returns its services. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestServices> {
  const services = options.services ?? (await createTestServices(options));
  renderRouter('./app', {
    initialUrl: options.initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await advanceTime();
  return services;
}
