import { AppState } from 'react-native';
import { create } from 'zustand';

import { clearOldFiles } from '@/lib/outbox';
import { i18n } from '@/lib/i18n';
import { toFault, type Fault } from '@/models/fault';
import { keepStoreUp } from '@/services/upkeep';
import { openApp } from '@/setup';

import { isDownloading } from './download';
import { refreshLibrary } from './library';
import { askPin } from './pin';
import { loadSettings } from './settings';
import { showToast } from './toast';

type Launch =
  | { state: 'opening' | 'ready' }
  | { state: 'reparsing'; done: number; total: number }
  | { state: 'failed'; fault: Fault };

export const useLaunch = create<Launch>(() => ({ state: 'opening' }));

export async function launch(): Promise<void> {
  useLaunch.setState({ state: 'opening' });
  try {
    const app = await openApp(askPin);
    const setback = await keepStoreUp(app, (done, total) =>
      useLaunch.setState({ state: 'reparsing', done, total }),
    );
    await Promise.all([loadSettings(), refreshLibrary()]);
    clearOldFiles();
    AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isDownloading()) void app.link.disconnect();
    });
    useLaunch.setState({ state: 'ready' });
    if (setback) warnNotUpdated(setback);
  } catch (error) {
    useLaunch.setState({ state: 'failed', fault: toFault(error, 'storage-failed') });
  }
}

function warnNotUpdated({ kind }: Fault): void {
  const message = i18n.t(
    kind === 'storage-full' ? 'launch.notUpdatedFull' : 'launch.notUpdatedWhy',
  );
  showToast({ tone: 'warn', title: i18n.t('launch.notUpdated'), message });
}
