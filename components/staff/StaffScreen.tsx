import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectSessionStage } from '@/store/session';

import { ModeratorConsole } from './moderation/ModeratorConsole';
import { ReviewerConsole } from './review/ReviewerConsole';

export function StaffScreen(): ReactNode {
  return useAppSelector(selectSessionStage) === 'reviewer' ? <ReviewerConsole /> : <ModeratorConsole />;
}
