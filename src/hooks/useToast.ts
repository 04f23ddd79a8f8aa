import { useStore } from 'zustand';

import { toastStore, type Toast } from '../state/toasts';

export const useToast = (): Toast | undefined => useStore(toastStore).toast;
