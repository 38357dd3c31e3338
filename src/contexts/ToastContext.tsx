import { createRequiredContext } from './createRequiredContext';

export type ShowToast = (text: string, tone?: 'success' | 'warning') => void;

export const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');
