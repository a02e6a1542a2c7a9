import { removeCurrentToast, showToast, useToastStore } from '@/stores/toast.store';

export function useShowToast() {
  return showToast;
}

export function useCurrentToast() {
  return { message: useToastStore(({ queue }) => queue[0]), removeCurrentToast };
}
