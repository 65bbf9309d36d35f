import type { ReactNode } from 'react';

export function FollowUpsScreen(): ReactNode {
  return null;
}
