import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { type AiState, createAiStore } from './createAiStore';
import { createHistoryStore, type HistoryState } from './createHistoryStore';
import { createHomeStore, type HomeState } from './createHomeStore';
import { createMessageStore, type MessageState } from './createMessageStore';
import { createNicknameStore, type NicknameState } from './createNicknameStore';
import { createProStore, type ProState } from './createProStore';
import { createScanStore, type ScanState } from './createScanStore';
import { createSnapshotStore, type SnapshotState } from './createSnapshotStore';

export interface StoreStates {
  messages: MessageState;
  snapshots: SnapshotState;
  history: HistoryState;
  homes: HomeState;
  nicknames: NicknameState;
  pro: ProState;
  scan: ScanState;
  ai: AiState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  const messages = createMessageStore();
  const { showMessage } = messages.getState();
  const snapshots = createSnapshotStore(services, showMessage);
  const history = createHistoryStore(snapshots, showMessage);
  const homes = createHomeStore(services);
  const nicknames = createNicknameStore(services, showMessage);
  const pro = createProStore(services, { history, messages });
  const scan = createScanStore(services, { snapshots, history, homes, pro, messages });
  const ai = createAiStore(services, { snapshots, messages });
  return { messages, snapshots, history, homes, nicknames, pro, scan, ai };
}

/** Reads stored data at launch. Each store reports its own failures. */
export async function loadStores({ snapshots, homes, nicknames, pro, ai }: Stores): Promise<void> {
  await Promise.all([
    nicknames.getState().loadNicknames(),
    homes.getState().loadHomes(),
    ai.getState().loadAiSettings(),
    pro.getState().loadEntitlement(),
  ]);
  // The Scan button appears once the scans are loaded, and saving a scan needs the entitlement.
  await snapshots.getState().loadScans();
  await pro.getState().verifyEntitlement();
}
