import type {Directory, File} from 'expo-file-system';

export async function deleteIfExists(entry: Directory | File): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}
