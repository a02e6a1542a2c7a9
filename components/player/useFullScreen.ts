import type { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

// iOS allows only the orientations that the app declares, which is portrait.
const FULL_SCREEN_OPTIONS = {
  enable: true,
  orientation: Platform.OS === 'ios' ? 'default' : 'landscape',
} as const;

/** The full-screen state of the `VideoView` that receives `viewProps`. */
export function useFullScreen() {
  const viewRef = useRef<VideoView>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);

  function enterFullScreen(): void {
    setIsFullScreen(true);
    viewRef.current?.enterFullscreen().catch(() => setIsFullScreen(false));
  }

  /** Does nothing on Android, where `exitFullscreen` throws and only the user can close the activity. */
  function requestFullScreenExit(): void {
    if (isFullScreen && Platform.OS !== 'android') void viewRef.current?.exitFullscreen();
  }

  const viewProps = {
    ref: viewRef,
    nativeControls: isFullScreen,
    fullscreenOptions: FULL_SCREEN_OPTIONS,
    onFullscreenExit: () => setIsFullScreen(false),
  };
  return { isFullScreen, enterFullScreen, requestFullScreenExit, viewProps };
}
