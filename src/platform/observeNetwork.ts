// Whether the phone has any network. A plant Wi-Fi without internet counts as one.
import NetInfo from '@react-native-community/netinfo';
import { createObservable, type Observable } from '../domain/observable';

export function observeNetwork(): Observable<boolean> {
  // The reachability check would send a request to a public server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservable(true);
  // Null means not known yet, and trying to connect does no harm.
  NetInfo.addEventListener(({ isConnected }) => isOnline.set(isConnected !== false));
  return isOnline;
}
