import { useNavigation, type RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  AuthStackParams,
  MemberStackParams,
  TabParams,
} from './routeParams';

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  NativeStackScreenProps<AuthStackParams, Name>;

export type MemberScreenProps<Name extends keyof MemberStackParams> =
  NativeStackScreenProps<MemberStackParams, Name>;

export interface TabScreenProps<Name extends keyof TabParams> {
  route: RouteProp<TabParams, Name>;
}

/** The signed-in stack, from any of its screens or tabs. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<MemberStackParams>>();
}
