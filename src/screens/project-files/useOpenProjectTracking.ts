// Marks a project as in use while a screen is open that may hold a draft or an undo history of it.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppServices } from '../../hooks/useAppServices';

/** These only show the stored document. Any other route with a projectId counts as in use. */
const STATELESS_ROUTES = ['Project', 'ProjectSync'];

export function useOpenProjectTracking(): void {
  const { usage } = useAppServices().acceptance;
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    let releases: (() => void)[] = [];
    function setProjectIds(projectIds: string[]): void {
      const previousReleases = releases;
      releases = projectIds.map((projectId) => usage.acquire(projectId));
      previousReleases.forEach((release) => release());
    }
    const unsubscribe = navigation?.addListener('state', ({ data }) =>
      setProjectIds(
        (data.state?.routes ?? []).flatMap(({ name, params }) =>
          params && 'projectId' in params && !STATELESS_ROUTES.includes(name)
            ? [String(params.projectId)]
            : [],
        ),
      ),
    );
    return () => {
      unsubscribe?.();
      setProjectIds([]);
    };
  }, [navigation, usage]);
}
