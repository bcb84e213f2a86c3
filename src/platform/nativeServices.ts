import { Appearance } from 'react-native';

import { nativeDatabaseService } from './nativeDatabaseService';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeFileService } from './nativeFileService';
import type { Services } from './services';

export const nativeServices: Services = {
  database: nativeDatabaseService,
  files: nativeFileService,
  datePicker: nativeDatePicker,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
