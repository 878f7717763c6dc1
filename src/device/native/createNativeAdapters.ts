import * as FileSystem from '@dr.pogodin/react-native-fs';
import { open as openSqliteConnection } from '@op-engineering/op-sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePickerView, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as Documents from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import { AppState, Linking, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import BlobUtil from 'react-native-blob-util';
import Geolocation from 'react-native-geolocation-service';
import HapticFeedback from 'react-native-haptic-feedback';
import * as ImagePicker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import * as Maps from 'react-native-maps';
import * as NotifyKit from 'react-native-notify-kit';
import * as Permissions from 'react-native-permissions';
import Share from 'react-native-share';
import type { DeviceAdapters } from '..';
import { connectEventSocket } from '../connectEventSocket';
import { createSocketPushService } from '../createSocketPushService';
import { systemClock } from '../systemClock';
import { createAndroidDateTimePicker } from './createAndroidDateTimePicker';
import { createAppLifecycle } from './createAppLifecycle';
import { createBackgroundRunner } from './createBackgroundRunner';
import { createConnectivityMonitor } from './createConnectivityMonitor';
import { createDocumentPicker } from './createDocumentPicker';
import { createFileStorage } from './createFileStorage';
import { createFileTransfer } from './createFileTransfer';
import { createHaptics } from './createHaptics';
import { createIosDateTimePicker } from './createIosDateTimePicker';
import { createKeepAwake } from './createKeepAwake';
import { createLinkHandler } from './createLinkHandler';
import { createLocalNotifier } from './createLocalNotifier';
import { createLocationSource } from './createLocationSource';
import { createPermissionManager } from './createPermissionManager';
import { createPhotoPicker } from './createPhotoPicker';
import { createSecureStorage } from './createSecureStorage';
import { createShareSheet } from './createShareSheet';
import { createSqlDatabaseFactory } from './createSqlDatabaseFactory';
import { resolveStoragePath } from './filePaths';
import { createMapRenderer } from './map/createMapRenderer';

interface BuildSettings {
  apiBaseUrl: string;
  appVersion: string;
}

/** The only module that imports the device libraries at run time. */
export function createNativeAdapters({
  apiBaseUrl,
  appVersion,
}: BuildSettings): DeviceAdapters {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    openSqlDatabase: createSqlDatabaseFactory(openSqliteConnection),
    fileStorage: createFileStorage(FileSystem, platform),
    secureStorage: createSecureStorage(Keychain),
    preferenceStorage: createAsyncStorage('preferences'),
    networkTransport: {
      apiBaseUrl,
      httpAdapter: axios.getAdapter('xhr'),
      connectSocket: (sessionToken, handlers) =>
        connectEventSocket(apiBaseUrl, sessionToken, handlers),
    },
    fileTransfer: createFileTransfer(BlobUtil, FileSystem),
    connectivityMonitor: createConnectivityMonitor(NetInfo, apiBaseUrl),
    createPushService: createSocketPushService,
    locationSource: createLocationSource(Geolocation, platform),
    backgroundRunner: createBackgroundRunner(BackgroundService, systemClock),
    permissionManager: createPermissionManager(Permissions, platform),
    appLifecycle: createAppLifecycle(AppState),
    clock: systemClock,
    deviceInfo: {
      platform,
      osVersion:
        Platform.OS === 'android'
          ? Platform.constants.Release
          : String(Platform.Version),
      appVersion,
      locale: new Intl.NumberFormat().resolvedOptions().locale,
    },
    errorLog: { logError: (message, cause) => console.error(message, cause) },
    photoPicker: createPhotoPicker(ImagePicker),
    documentPicker: createDocumentPicker(Documents),
    linkHandler: createLinkHandler(Linking, NotifyKit),
    shareSheet: createShareSheet(Share, FileSystem),
    clipboard: { setText: text => Clipboard.setString(text) },
    haptics: createHaptics(HapticFeedback),
    localNotifier: createLocalNotifier(NotifyKit, platform),
    keepAwake: createKeepAwake(KeepAwake),
    MapRenderer: createMapRenderer({
      maps: Maps,
      platform,
      resolvePath: path => resolveStoragePath(FileSystem, path),
    }),
    DateTimePicker:
      platform === 'ios'
        ? createIosDateTimePicker(DateTimePickerView)
        : createAndroidDateTimePicker(DateTimePickerAndroid),
  };
}
