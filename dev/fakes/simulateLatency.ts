import type { FakeSettingsStore } from './createFakeSettingsStore';

export function simulateLatency(settings: FakeSettingsStore, durationMs: number): Promise<void> {
  const { latency } = settings.getState();
  if (latency === 'instant' || durationMs === 0) return Promise.resolve();
  if (latency === 'realistic') return new Promise((resolve) => setTimeout(resolve, durationMs));
  return new Promise((resolve) => {
    const unsubscribe = settings.subscribe((state) => {
      if (state.latency === 'stalled') return;
      unsubscribe();
      resolve();
    });
  });
}
