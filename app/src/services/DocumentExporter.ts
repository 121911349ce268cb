export interface LocalFile {
  uri: string;
  /** With its extension. */
  fileName: string;
  mimeType: string;
}

export interface DocumentExporter {
  /** Prints html on A4. baseName has no extension. */
  createPdf(html: string, baseName: string): Promise<LocalFile>;
  /** Writes text as UTF-8. baseName has no extension. */
  createCsv(text: string, baseName: string): Promise<LocalFile>;
  /** Opens the share sheet. Also resolves when the user dismisses it. */
  shareFile(file: LocalFile): Promise<void>;
}
