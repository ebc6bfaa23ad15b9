import type { PushGateway } from '@/services/push-gateway';

/** No feature needs remote push, so no message ever comes. */
export const standInPush: PushGateway = {
  register: async () => {},
  onMessage: () => () => {},
};
