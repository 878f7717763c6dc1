import type { PushMessage } from '@swathline/domain';
import type {
  FileStorage,
  Haptics,
  LocalNotification,
  PhotoPickResult,
  PickedDocument,
  CoreDeviceAdapters,
} from '../../src/device';
import { createEmitter } from '../../src/device/createEmitter';
import { createSocketPushService } from '../../src/device/createSocketPushService';
import type { AppProcess } from './AppProcess';

/** Scripted input from pickers, links and push, and a log of what the app hands to the platform. */
export class TestInteractions {
  /** Each pick takes the first result; an empty queue is a cancel. */
  readonly photoPickResults: PhotoPickResult[] = [];
  readonly pickedDocuments: PickedDocument[] = [];
  readonly installedUrlSchemes = new Set(['https']);
  initialUrl: string | null = null;
  readonly incomingUrls = createEmitter<string>();
  readonly pushMessages = createEmitter<PushMessage>();
  shouldFailPushRegistration = false;

  readonly openedUrls: string[] = [];
  readonly sharedFiles: {
    path: string;
    contentType: string;
    bytes: Uint8Array;
  }[] = [];
  readonly notifications: LocalNotification[] = [];
  readonly hapticFeedback: Parameters<Haptics['playFeedback']>[0][] = [];
  clipboardText = '';
  isKeptAwake = false;

  createAdapters(appProcess: AppProcess, fileStorage: FileStorage) {
    const takePhotoResult = async (): Promise<PhotoPickResult> =>
      this.photoPickResults.shift() ?? { status: 'cancelled' };
    const canOpenUrl = async (url: string) =>
      this.installedUrlSchemes.has(url.split(':')[0] ?? '');
    appProcess.addCleanup(() => (this.isKeptAwake = false));
    return {
      photoPicker: { takePhoto: takePhotoResult, pickPhotos: takePhotoResult },
      documentPicker: {
        pickDocument: async () => this.pickedDocuments.shift() ?? null,
      },
      linkHandler: {
        canOpenUrl,
        openUrl: async url => {
          if (!(await canOpenUrl(url))) {
            throw new Error(`no installed app opens ${url}`);
          }
          this.openedUrls.push(url);
        },
        getInitialUrl: async () => this.initialUrl,
        subscribe: listener =>
          appProcess.addCleanup(this.incomingUrls.subscribe(listener)),
      },
      shareSheet: {
        shareFile: async file => {
          this.sharedFiles.push({
            ...file,
            bytes: await fileStorage.readFile(file.path),
          });
        },
      },
      clipboard: { setText: text => void (this.clipboardText = text) },
      haptics: { playFeedback: kind => void this.hapticFeedback.push(kind) },
      localNotifier: {
        showNotification: async notification =>
          void this.notifications.push(notification),
      },
      keepAwake: {
        setKeepAwake: isEnabled => void (this.isKeptAwake = isEnabled),
      },
      createPushService: socketMessages => {
        const socketService = createSocketPushService(socketMessages);
        return {
          register: token =>
            this.shouldFailPushRegistration
              ? Promise.reject(new Error('push registration refused'))
              : socketService.register(token),
          onMessage: handler => {
            const subscriptions = [
              socketService.onMessage(handler),
              this.pushMessages.subscribe(handler),
            ];
            return appProcess.addCleanup(() =>
              subscriptions.forEach(unsubscribe => unsubscribe()),
            );
          },
        };
      },
    } satisfies Partial<CoreDeviceAdapters>;
  }
}
