import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { assembleLine } from '@core/editing/assembleLine';
import { createEmptyDraft } from '@core/editing/draft';
import { PROFILE_BY_ACTIVITY } from '@core/models';
import { useRoutesStore } from '@state/stores';

import { EditorLoading } from './EditorLoading';
import { NameRouteSheet } from './NameRouteSheet';
import { RouteEditor } from './RouteEditor';
import { useEditor } from './useEditor';
import { useOpeningBounds } from './useOpeningBounds';
import { useRouteSave } from './useRouteSave';

export function DrawRouteScreen() {
  const router = useRouter();
  const createRoute = useRoutesStore((state) => state.createRoute);
  const lastActivity = useRoutesStore((state) => state.summaries[0]?.activity ?? 'hike');
  const initialBounds = useOpeningBounds();
  const editor = useEditor(createEmptyDraft(PROFILE_BY_ACTIVITY[lastActivity]));
  const save = useRouteSave();
  const [isNaming, setIsNaming] = useState(false);

  // Navigation waits for the render in which the editor no longer guards against leaving.
  useEffect(() => {
    if (save.savedRouteId) router.replace(`/routes/${save.savedRouteId}`);
  }, [router, save.savedRouteId]);

  function saveRoute(name: string) {
    const { points, viaPoints } = assembleLine(editor.resolvedDraft);
    const activity = editor.resolvedDraft.profile;
    void save.runSave(() => createRoute({ name, activity, source: 'drawn', points, viaPoints }));
  }

  function openNameSheet() {
    editor.dispatch({ type: 'select', viaIndex: null });
    setIsNaming(true);
  }

  function closeNameSheet() {
    if (save.isSaving) return;
    setIsNaming(false);
    save.clearResult();
  }

  if (!initialBounds) return <EditorLoading mode="draw" />;
  return (
    <>
      <RouteEditor
        mode="draw"
        editor={editor}
        save={save}
        initialBounds={initialBounds}
        onSave={openNameSheet}
      />
      {editor.summary && (
        <NameRouteSheet
          visible={isNaming && !save.violation && !save.savedRouteId}
          profile={editor.draft.profile}
          summary={editor.summary}
          save={save}
          onSave={saveRoute}
          onClose={closeNameSheet}
        />
      )}
    </>
  );
}
