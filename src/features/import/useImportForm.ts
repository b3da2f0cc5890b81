import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Activity } from '@core/models';
import { getPlaceName } from '@i18n/names';
import type { ImportPreview } from '@state/importStore';
import type { SaveResult } from '@state/saveResult';
import { useRoutesStore } from '@state/stores';

import { useShowSavedRoute } from './useShowSavedRoute';

// With nothing else to go by, a route longer than a long day's hike is taken for a ride.
const MAX_DEFAULT_HIKE_LENGTH_M = 35_000;

export type SaveState = SaveResult | { status: 'editing' | 'saving' };

export function useImportForm(preview: ImportPreview) {
  const { polyline, source, waypoints } = preview;
  const createRoute = useRoutesStore((state) => state.createRoute);
  const lastActivity = useRoutesStore((state) => state.summaries[0]?.activity);
  const [name, setName] = useState(preview.name);
  const [activity, setActivity] = useState<Activity>(
    preview.activity ??
      lastActivity ??
      (polyline.lengthM > MAX_DEFAULT_HIKE_LENGTH_M ? 'bike' : 'hike'),
  );
  const [saveState, setSaveState] = useState<SaveState>({ status: 'editing' });

  useShowSavedRoute(saveState.status === 'saved' ? saveState.routeId : null);

  async function saveRoute(): Promise<void> {
    Keyboard.dismiss();
    setSaveState({ status: 'saving' });
    const namedWaypoints = waypoints.map((waypoint) => ({
      ...waypoint,
      name: getPlaceName({ name: waypoint.name, category: 'other' }),
    }));
    setSaveState(
      await createRoute({
        name,
        activity,
        source,
        points: polyline.points,
        waypoints: namedWaypoints,
      }),
    );
  }

  return {
    name,
    setName,
    activity,
    setActivity,
    saveState,
    isNameMissing: name.trim() === '',
    isBusy: saveState.status === 'saving' || saveState.status === 'saved',
    hasUnsavedText: name !== preview.name && saveState.status !== 'saved',
    saveRoute,
    resumeEditing: () => setSaveState({ status: 'editing' }),
  };
}
