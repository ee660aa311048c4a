import type { Member } from '@/types/sync';

export function getMemberName({ displayName, email }: Member): string {
  return displayName ?? email;
}
