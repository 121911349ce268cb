import { Linking } from 'react-native';
import type { LinkHandler } from '../LinkHandler';

export class NativeLinkHandler implements LinkHandler {
  /** Does not call canOpenURL, which needs every wallet's scheme to be declared in both projects. */
  async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  }

  async getLaunchUrl(): Promise<string | null> {
    return (await Linking.getInitialURL()) ?? null;
  }

  subscribe(listener: (url: string) => void): () => void {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  }
}
