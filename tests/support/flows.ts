import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ApiFailure } from '@core/models';
import { buildResponseFailure } from '@dev/fakes/fakeApiClient';

import { advanceTime } from './renderApp';
import { buildGpx, buildIncomingFile, type GpxOptions } from './routeFiles';
import type { TestServices } from './testServices';

type Role = Parameters<typeof screen.getByRole>[0];

/** The ways in which every API call can fail. */
export const API_FAILURES = {
  timeout: { kind: 'timeout' },
  network: { kind: 'network' },
  clientError: buildResponseFailure(400, 'invalidRequest'),
  serverError: buildResponseFailure(500, 'internal'),
} satisfies Record<string, ApiFailure>;

/** Presses the last matching control, which is the one in the topmost sheet or dialog. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const pressTab = (name: string | RegExp) => pressControl('tab', name);

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  act(() => services.network.setOnline(isOnline));
  await advanceTime();
}

/** From the Routes list, picks a file. Ends on its preview or its error. */
export async function pickFile(services: TestServices, name: string, text: string): Promise<void> {
  services.files.pickFile.mockResolvedValueOnce(buildIncomingFile(name, text));
  if (screen.queryByRole('button', { name: 'New route' })) await pressButton('New route');
  await pressButton(/^Import file/);
}

/** From the Routes list, imports a route. Ends on the Route map, or on a blocked preview. */
export async function importRoute(services: TestServices, route?: GpxOptions): Promise<void> {
  await pickFile(services, 'route.gpx', buildGpx(route));
  await pressButton('Confirm');
}
