import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assembleLine } from '@core/editing/assembleLine';
import { createDraftFromRoute } from '@core/editing/draft';
import type { SegmentIndex } from '@core/geometry';
import { PROFILE_BY_ACTIVITY, type Route } from '@core/models';
import { useGoBack } from '@features/common/useGoBack';
import { useOpenRouteStore, useStores } from '@state/stores';

import { EditorLoading } from './EditorLoading';
import { RouteEditor } from './RouteEditor';
import { useEditor } from './useEditor';
import { useRouteSave } from './useRouteSave';

export function EditRouteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useOpenRouteStore((state) => (state.route?.id === id ? state.route : null));
  const getSegmentIndex = useOpenRouteStore((state) => state.getSegmentIndex);
  const [source, setSource] = useState<SegmentIndex | null>(null);
  const isRouteOpen = route !== null;

  useEffect(() => {
    if (isRouteOpen) void getSegmentIndex().then(setSource);
  }, [getSegmentIndex, isRouteOpen]);

  // A link can name a route that is not open. The route's own screen loads it or says why it cannot.
  if (!route) return <Redirect href={`/routes/${id}`} />;
  return source ? (
    <SavedRouteEditor route={route} source={source} />
  ) : (
    <EditorLoading mode="edit" />
  );
}

function SavedRouteEditor({ route, source }: { route: Route; source: SegmentIndex }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const viaPoints = useOpenRouteStore((state) => state.viaPoints);
  const stops = useOpenRouteStore((state) => state.stops);
  const replaceLine = useOpenRouteStore((state) => state.replaceLine);
  const { snackbar } = useStores();
  const savedProfile = PROFILE_BY_ACTIVITY[route.activity];
  const editor = useEditor(createDraftFromRoute(source, viaPoints, savedProfile));
  const save = useRouteSave();

  // The Undo of a detour that was just added would change the line under the editor.
  useEffect(() => {
    const { snackbar: currentSnackbar, dismissSnackbar } = snackbar.getState();
    if (currentSnackbar) dismissSnackbar(currentSnackbar.id);
  }, [snackbar]);

  const closeSavedEditor = useEffectEvent(() => {
    snackbar.getState().showSnackbar(t('editor.saved'));
    goBack();
  });

  // Navigation waits for the render in which the editor no longer guards against leaving.
  useEffect(() => {
    if (save.savedRouteId) closeSavedEditor();
  }, [save.savedRouteId]);

  function saveChanges() {
    const { profile } = editor.resolvedDraft;
    return replaceLine({
      ...assembleLine(editor.resolvedDraft, source.polyline),
      basePolyline: source.polyline,
      // Walking and Travel stay as they are unless the user switches the profile.
      activity: profile === savedProfile ? route.activity : profile,
    });
  }

  return (
    <RouteEditor
      mode="edit"
      editor={editor}
      save={save}
      initialBounds={route.bounds}
      stops={stops}
      onSave={() => save.runSave(saveChanges)}
    />
  );
}
