import type {
  DocumentExporter,
  LocalFile,
} from '../../../app/src/services/DocumentExporter';
import type { FakeDevice } from '../../appFakes/FakeDevice';
import { API_URL } from '../apiUrl';

function toLocalFile(blob: Blob, fileName: string): LocalFile {
  return { uri: URL.createObjectURL(blob), fileName, mimeType: blob.type };
}

/** The dev server prints the PDF, and a download stands in for the share sheet. */
export class FakeDocumentExporter implements DocumentExporter {
  constructor(private readonly device: FakeDevice) {}

  async createPdf(html: string, baseName: string): Promise<LocalFile> {
    const response = await fetch(`${API_URL}/dev/pdf`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/pdf answered with status ${response.status}`);
    }
    return toLocalFile(await response.blob(), `${baseName}.pdf`);
  }

  async createCsv(text: string, baseName: string): Promise<LocalFile> {
    return toLocalFile(
      new Blob([text], { type: 'text/csv' }),
      `${baseName}.csv`
    );
  }

  async shareFile(file: LocalFile): Promise<void> {
    this.device.update({
      sharedFiles: [...this.device.state.sharedFiles, file],
    });
    Object.assign(document.createElement('a'), {
      href: file.uri,
      download: file.fileName,
    }).click();
  }
}
