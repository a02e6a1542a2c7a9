export interface ToastMessage {
  kind: 'success' | 'error' | 'badge';
  title: string;
  body?: string;
  artworkSvg?: string;
  onPress?: () => void;
}
