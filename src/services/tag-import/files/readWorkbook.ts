// Reads the sheets of an .xlsx file as rows of text.
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ReasonError } from '../../../domain/message';
import { createRefusal } from '../importModel';

const MAX_EXPANDED_MEGABYTES = 100;

export interface Sheet {
  name: string;
  rows: string[][];
}

/**
 * read-excel-file inflates large entries in a Worker, which Hermes lacks, and sets no size limit.
 * It reads uncompressed entries without one.
 */
function decompressArchive(bytes: Uint8Array): Uint8Array {
  let expandedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      expandedByteCount += originalSize;
      if (expandedByteCount <= MAX_EXPANDED_MEGABYTES * 2 ** 20) return true;
      const params = { limit: MAX_EXPANDED_MEGABYTES };
      throw createRefusal({ key: 'tagImport.refusal.workbookTooLarge', params });
    },
  });
  return zipSync(entries, { level: 0 });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(decompressArchive(bytes), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map((cell) => String(cell ?? ''))),
    }));
  } catch (error) {
    if (error instanceof ReasonError) throw error;
    throw createRefusal({ key: 'tagImport.refusal.workbook' }, error);
  }
}
