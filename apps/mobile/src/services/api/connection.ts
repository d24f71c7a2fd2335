import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { http, TIMEOUT_MS } from './http';

const PROBE_EVERY_MS = 3000;

/** The app is offline when the device says so or a call gets no answer, until the server answers. */
export function watchConnection(): () => void {
  // NetInfo's own reachability test would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probe();
  });
  const timer = setInterval(probe, PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS sends no network events to an app in the background. The listener hears the answer.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState.remove();
  };
}

function probe(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  // Probes may overlap: on a weak signal, the answer comes after the next one has gone.
  http.get('/health', { timeout: TIMEOUT_MS }).then(
    () => onlineManager.setOnline(true),
    () => {},
  );
}
