import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardWriter } from '../ClipboardWriter';

export class NativeClipboardWriter implements ClipboardWriter {
  copyText(text: string): void {
    Clipboard.setString(text);
  }
}
