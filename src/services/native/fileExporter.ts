import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {FileExporter} from '../fileExporter';
import {deleteIfExists} from './files';

// On Android, react-native-share can only expose files in the cache directory.
const exportDirectory = new Directory(Paths.cache, 'exports');

export const nativeFileExporter: FileExporter = {
  // The file stays, because the receiving app can read it after the share sheet has closed.
  async shareJsonFile(fileName, json) {
    const file = new File(exportDirectory, fileName);
    file.create({intermediates: true, overwrite: true});
    file.write(json);
    await Share.open({
      url: file.uri,
      type: 'application/json',
      failOnCancel: false,
    });
  },
  deleteExportedFiles: () => deleteIfExists(exportDirectory),
};
