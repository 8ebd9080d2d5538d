import type { Sharing } from '../services/Sharing';

export const nativeSharing: Sharing = { shareFile: async () => undefined };
