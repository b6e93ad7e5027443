// A project or example by id, and whether its edits are stored.
import { useStore } from 'zustand';
import type { ProjectDocument } from '../domain/projectDocument';
import type { SaveState } from '../stores/ProjectsStore';
import { useAppServices } from './useAppServices';

/** Undefined after the project was deleted. */
export function useProjectDocument(projectId: string): ProjectDocument | undefined {
  return useStore(useAppServices().projects.store, (state) => state.documents[projectId]);
}

export function useSaveState(projectId: string): SaveState {
  return useStore(
    useAppServices().projects.store,
    (state) => state.saveStates[projectId] ?? 'Saved',
  );
}
