import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilesPort } from '@/ports/files';
import { clear, duringDelivery, sweep, temporaryFile } from './temporary-files';

export const files: FilesPort = {
  create: async (name) => temporaryFile(name, (file) => file.create()),
  pick: () =>
    duringDelivery(async () => {
      // iOS has already made a copy, which a second one would leave behind. Any type goes: a file is judged by its bytes.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'android' });
      const copy = assets?.[0];
      if (!copy) return null;
      // Its own name could be a patient's, so it stays off the disk.
      return { ...temporaryFile('picked', (file) => new File(copy.uri).moveSync(file)), name: copy.name };
    }),
  sweep,
  clear,
};
