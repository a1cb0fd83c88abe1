import type {FileExporter} from 'services/fileExporter';

/** Downloads the file that a phone would pass to its share sheet, and keeps no copy. */
export const browserFileExporter: FileExporter = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = `data:application/json,${encodeURIComponent(json)}`;
    link.download = fileName;
    link.click();
  },
  deleteExportedFiles: async () => {},
};
