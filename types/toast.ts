export interface ToastMessage {
  kind: 'success' | 'error' | 'badge' | 'reminder';
  title: string;
  body?: string;
  artworkSvg?: string;
  onPress?: () => void;
}
