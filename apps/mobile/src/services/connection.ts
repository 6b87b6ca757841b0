import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnection = create(() => ({ isOnline: true }));

/** Whether our own server answers, which the phone's idea of "online" does not tell. */
export const useOnline = (): boolean => useConnection((connection) => connection.isOnline);

export function setOnline(isOnline: boolean): void {
  if (useConnection.getState().isOnline !== isOnline) useConnection.setState({ isOnline });
}

/** Returns the function that stops watching. */
export function watchConnection(healthUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(!!response.headers.get('content-type')?.includes('json')),
    // Android's own check asks for the internet, and a shop's server may be on a network with none.
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) setOnline(false);
    else if (isInternetReachable) setOnline(true);
  });
}
