import { API_LIMITS } from '@/types/apiLimits';

const GROUP_LENGTH = API_LIMITS.inviteCodeLength / 2;

/** Keyboards and messaging apps replace a hyphen with a typographic dash. */
export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}
