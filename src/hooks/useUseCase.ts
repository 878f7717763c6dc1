import { useAppServices, useMemberServices } from '../context/SessionContext';
import type { AppServices } from '../services/createAppServices';
import type { UseCaseContext } from '../usecases/UseCaseContext';
import { useAsyncAction, type AsyncActionOptions } from './useAsyncAction';

/** Binds a use case to the signed-in member's services. */
export function useUseCase<Args extends unknown[], Result>(
  execute: (context: UseCaseContext, ...args: Args) => Promise<Result>,
  options?: AsyncActionOptions,
) {
  const services = useMemberServices();
  return useAsyncAction((...args: Args) => execute(services, ...args), options);
}

/** Binds a use case that begins or ends a session. */
export function useSessionUseCase<Args extends unknown[], Result>(
  execute: (services: AppServices, ...args: Args) => Promise<Result>,
  options?: AsyncActionOptions,
) {
  const services = useAppServices();
  return useAsyncAction((...args: Args) => execute(services, ...args), options);
}
