import { AppState } from 'react-native';
import { create } from 'zustand';

import { clearOldFiles } from '@/lib/outbox';
import { toFault, type Fault } from '@/models/fault';
import { reparseIfDue } from '@/services/reparse';
import { openApp } from '@/setup';

import { isDownloading } from './download';
import { refreshLibrary } from './library';
import { askPin } from './pin';
import { loadSettings } from './settings';

type Launch =
  | { state: 'opening' | 'ready' }
  | { state: 'reparsing'; done: number; total: number }
  | { state: 'failed'; fault: Fault };

export const useLaunch = create<Launch>(() => ({ state: 'opening' }));

export async function launch(): Promise<void> {
  useLaunch.setState({ state: 'opening' });
  try {
    const app = await openApp(askPin);
    await reparseIfDue(app, (done, total) =>
      useLaunch.setState({ state: 'reparsing', done, total }),
    );
    await Promise.all([loadSettings(), refreshLibrary()]);
    clearOldFiles();
    AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isDownloading()) void app.link.disconnect();
    });
    useLaunch.setState({ state: 'ready' });
  } catch (error) {
    useLaunch.setState({ state: 'failed', fault: toFault(error, 'storage-failed') });
  }
}
