import type {
  BackgroundRunner,
  LocationSource,
  PermissionManager,
} from './location';
import type { MapRenderer } from './map';
import type {
  ConnectivityMonitor,
  FileTransfer,
  NetworkTransport,
  PushServiceFactory,
} from './network';
import type {
  FileStorage,
  PreferenceStorage,
  SecureStorage,
  SqlDatabaseFactory,
} from './storage';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DateTimePicker,
  DeviceInfo,
  DocumentPicker,
  ErrorLog,
  Haptics,
  KeepAwake,
  LinkHandler,
  LocalNotifier,
  PhotoPicker,
  ShareSheet,
} from './system';

export type * from './location';
export type * from './map';
export type * from './network';
export type * from './storage';
export type * from './system';

/** The adapters that code below the hooks may use; none of them needs React. */
export interface CoreDeviceAdapters {
  openSqlDatabase: SqlDatabaseFactory;
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  preferenceStorage: PreferenceStorage;
  networkTransport: NetworkTransport;
  fileTransfer: FileTransfer;
  connectivityMonitor: ConnectivityMonitor;
  createPushService: PushServiceFactory;
  locationSource: LocationSource;
  backgroundRunner: BackgroundRunner;
  permissionManager: PermissionManager;
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceInfo: DeviceInfo;
  errorLog: ErrorLog;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  linkHandler: LinkHandler;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  haptics: Haptics;
  localNotifier: LocalNotifier;
  keepAwake: KeepAwake;
}

/** Everything that the app needs from its platform. Each entry point builds one; adapters translate and decide nothing. */
export interface DeviceAdapters extends CoreDeviceAdapters {
  MapRenderer: MapRenderer;
  DateTimePicker: DateTimePicker;
}
