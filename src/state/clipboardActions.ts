import { showError, showToast } from './toasts';
import { copyText } from '../services/clipboard';

export async function copyToClipboard(text: string, notice: string): Promise<void> {
  if (await copyText(text).catch(() => false)) showToast({ text: notice });
  else showError('Не удалось скопировать текст');
}
