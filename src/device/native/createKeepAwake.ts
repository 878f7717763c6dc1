import type * as KeepAwakeLibrary from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../system';

export function createKeepAwake({
  activateKeepAwake,
  deactivateKeepAwake,
}: typeof KeepAwakeLibrary): KeepAwake {
  return {
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
