import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

export interface Picture {
  width: number;
  height: number;
  bitsPerComponent: number;
  upright: boolean;
}

interface JournalIos {
  excludeFromBackup(folderUri: string): void;
  dismissSystemSheets(): Promise<void>;
  hasCamera(): Promise<boolean>;
  /** Rejects unless UIKit can decode the file. */
  inspectPicture(uri: string): Promise<Picture>;
}

/** The Swift module in `modules/journal-ios`. Null on Android. */
export const ios = Platform.OS === 'ios' ? requireNativeModule<JournalIos>('JournalIos') : null;
