import { create } from 'zustand';

interface ToastLayout {
  /** Excludes the bottom safe area inset. 0 while no badge toast is shown. */
  badgeToastHeight: number;
  /** While true, the badge toast is placed above the tab bar. */
  isTabBarVisible: boolean;
}

export const useToastLayoutStore = create<ToastLayout>(() => ({
  badgeToastHeight: 0,
  isTabBarVisible: false,
}));

export function setBadgeToastHeight(badgeToastHeight: number): void {
  useToastLayoutStore.setState({ badgeToastHeight });
}

export function setTabBarVisibility(isTabBarVisible: boolean): void {
  useToastLayoutStore.setState({ isTabBarVisible });
}
