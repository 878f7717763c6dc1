import type { MemberServices } from '../services/createMemberServices';

/** The first parameter of a signed-in member's use cases. Session use cases take `AppServices` instead. */
export type UseCaseContext = Omit<MemberServices, 'lifecycle'>;
