// Follows a store only while the screen is focused, so that the lists under the Designer do not
// redraw their thumbnails with every edit.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
