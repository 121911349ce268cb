export interface LinkHandler {
  /** Opens url in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Returns the komadome:// link that launched the app. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports komadome:// links that arrive while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
