import type { SegmentIndex } from '@core/geometry';
import type { Coordinate, Profile } from '@core/models';

import { createEmptyDraft, type Draft, isResolvedDraft, type ResolvedDraft } from './draft';
import {
  appendViaPoint,
  changeProfile,
  deleteViaPoint,
  insertViaPoint,
  type LegPosition,
  moveViaPoint,
} from './draftChanges';
import { createRoutedLeg, type PendingLeg } from './leg';

export interface EditorState {
  draft: Draft;
  /** The draft before each change, oldest first. */
  undoStack: readonly Draft[];
  selectedIndex: number | null;
  /** Why the last change was reverted. The next change clears it. */
  failure: { error: unknown } | null;
}

export type EditorAction =
  | { type: 'append'; coordinate: Coordinate }
  | { type: 'insert'; position: LegPosition }
  | { type: 'move'; viaIndex: number; coordinate: Coordinate }
  | { type: 'delete'; viaIndex: number }
  | { type: 'changeProfile'; profile: Profile }
  | { type: 'clear' }
  | { type: 'undo' }
  | { type: 'select'; viaIndex: number | null }
  | { type: 'dismissFailure' }
  | { type: 'resolveLeg'; leg: PendingLeg; source: SegmentIndex }
  | { type: 'rejectLeg'; leg: PendingLeg; error: unknown };

export function createEditorState(draft: ResolvedDraft): EditorState {
  return { draft, undoStack: [], selectedIndex: null, failure: null };
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const { draft } = state;
  switch (action.type) {
    case 'append':
      return pushDraft(state, appendViaPoint(draft, action.coordinate));
    case 'insert': {
      const inserted = insertViaPoint(draft, action.position);
      if (!inserted) return state;
      return { ...pushDraft(state, inserted.draft), selectedIndex: inserted.viaIndex };
    }
    case 'move':
      return pushDraft(state, moveViaPoint(draft, action.viaIndex, action.coordinate));
    case 'delete':
      return pushDraft(state, deleteViaPoint(draft, action.viaIndex));
    case 'changeProfile':
      // Before the first point, the profile is a setting and leaves nothing to undo.
      if (draft.targets.length === 0) return { ...state, draft: createEmptyDraft(action.profile) };
      return pushDraft(state, changeProfile(draft, action.profile));
    case 'clear':
      return pushDraft(state, createEmptyDraft(draft.profile));
    case 'undo':
      return restoreDraft(state, state.undoStack.length - 1);
    case 'select':
      return { ...state, selectedIndex: action.viaIndex };
    case 'dismissFailure':
      return { ...state, failure: null };
    case 'resolveLeg':
      return resolveLeg(state, action.leg, action.source);
    case 'rejectLeg':
      return rejectLeg(state, action.leg, action.error);
  }
}

/** Returns the newest draft without a pending leg: the line to show while a change is routed. */
export function getLastResolvedDraft({ draft, undoStack }: EditorState): ResolvedDraft {
  return [...undoStack, draft].findLast(isResolvedDraft) ?? createEmptyDraft(draft.profile);
}

export function hasUnsavedChanges({ draft, undoStack }: EditorState): boolean {
  return undoStack.length > 0 && draft.targets.length > 0;
}

function pushDraft(state: EditorState, draft: Draft): EditorState {
  if (draft === state.draft) return state;
  const undoStack = [...state.undoStack, state.draft];
  return { draft, undoStack, selectedIndex: null, failure: null };
}

function restoreDraft(state: EditorState, stackIndex: number): EditorState {
  const draft = state.undoStack[stackIndex];
  if (!draft) return state;
  const undoStack = state.undoStack.slice(0, stackIndex);
  return { draft, undoStack, selectedIndex: null, failure: null };
}

/** A response changes only the drafts that hold its leg, so it cannot overwrite a newer change. */
function resolveLeg(state: EditorState, pendingLeg: PendingLeg, source: SegmentIndex): EditorState {
  const routedLeg = createRoutedLeg(source);

  function resolveDraft(draft: Draft): Draft {
    if (!draft.legs.includes(pendingLeg)) return draft;
    return { ...draft, legs: draft.legs.map((leg) => (leg === pendingLeg ? routedLeg : leg)) };
  }

  return {
    ...state,
    draft: resolveDraft(state.draft),
    undoStack: state.undoStack.map(resolveDraft),
  };
}

/** Reverts the change that requested `leg`, and the later changes that build on it. */
function rejectLeg(state: EditorState, leg: PendingLeg, error: unknown): EditorState {
  if (!state.draft.legs.includes(leg)) return state;
  const stackIndex = state.undoStack.findLastIndex((draft) => !draft.legs.includes(leg));
  return { ...restoreDraft(state, stackIndex), failure: { error } };
}
