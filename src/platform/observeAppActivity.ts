// Whether the app is in the foreground. On iOS a call or the app switcher already ends that.
import { AppState } from 'react-native';
import { createObservable, type Observable } from '../domain/observable';

export function observeAppActivity(): Observable<boolean> {
  const isActive = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isActive.set(state === 'active'));
  return isActive;
}
