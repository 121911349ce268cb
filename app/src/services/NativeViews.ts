import type { Language } from '@komadome/core';
import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './DocumentExporter';

/** headers go with the first request only. */
export type WebPageSource =
  | { uri: string; headers?: Record<string, string> }
  | { html: string; baseUrl: string };

export interface WebPageHandle {
  /** The page receives message as the data of a 'message' event on window. */
  postMessage(message: string): void;
}

export interface WebPageViewProps {
  source: WebPageSource;
  label: string;
  ref?: Ref<WebPageHandle>;
  /** Receives what the page passes to window.ReactNativeWebView.postMessage. */
  onMessage?(message: string): void;
  /** Returns whether the web view may load url. */
  shouldLoadUrl(url: string): boolean;
  onLoadError(): void;
}

export interface CodeScannerViewProps {
  isActive: boolean;
  /** Called repeatedly while a code is in view. */
  onCodeScanned(payload: string): void;
  /** The device has no camera, or it failed to start. */
  onUnavailable(): void;
}

export interface PdfViewProps {
  file: LocalFile;
  label: string;
}

/** Dates are YYYY-MM-DD in Asia/Tokyo. */
export interface DatePickerDialogProps {
  title: string;
  date: string;
  minDate: string;
  maxDate: string;
  language: Language;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Each view fills its parent, except DatePickerDialog, which is open while it is mounted. */
export interface NativeViews {
  WebPageView: ComponentType<WebPageViewProps>;
  CodeScannerView: ComponentType<CodeScannerViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
}
