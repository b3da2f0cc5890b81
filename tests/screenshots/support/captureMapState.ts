import type { Page } from '@playwright/test';

import { waitUntilMapIdle } from '../../browser/support/map';
import { captureState } from './captureState';

/** Captures a state once its map has stopped moving and has drawn everything. */
export async function captureMapState(page: Page, name: string): Promise<void> {
  await waitUntilMapIdle(page);
  await captureState(page, name);
}
