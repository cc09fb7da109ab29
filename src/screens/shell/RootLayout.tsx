import '../../../global.css';
import '@/lib/i18n';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { OverlayHost } from '@/components/Overlay';
import { Toast } from '@/components/Toast';
import { DownloadSheet } from '@/features/download/DownloadSheet';
import { ExportProgress } from '@/features/export/ExportProgress';
import { LaunchStatus } from '@/features/launch/LaunchStatus';
import { PinSheet } from '@/features/pairing/PinSheet';
import { usePalette } from '@/hooks/usePalette';
import { includeStandIn } from '@/setup';
import { launch, useLaunch } from '@/stores/launch';

import { standIn } from './standIn';
import { UnderBar } from './UnderBar';

void preventAutoHideAsync();
if (standIn) includeStandIn(standIn.openStandIn);

export function RootLayout(): ReactElement {
  const palette = usePalette();
  const state = useLaunch((status) => status.state);
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const canDraw = (hasFonts || fontError !== null) && state !== 'opening';
  useEffect(() => void launch(), []);
  useEffect(() => void (canDraw && hideAsync()), [canDraw]);
  return (
    <GestureHandlerRootView>
      <View className="flex-1 bg-page" style={vars(palette)}>
        <StatusBar style="auto" />
        {canDraw && (state === 'ready' ? <OpenApp /> : <LaunchStatus />)}
      </View>
    </GestureHandlerRootView>
  );
}

function OpenApp(): ReactElement {
  const { page } = usePalette();
  const screens = (
    <>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />
      </OverlayHost>
      <DownloadSheet />
      <ExportProgress />
      <PinSheet />
      <ConfirmDialog />
      <Toast />
    </>
  );
  return standIn ? <UnderBar bar={<standIn.StandInBar />}>{screens}</UnderBar> : screens;
}
