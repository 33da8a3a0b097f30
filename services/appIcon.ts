import type { AppIconId } from '@/domain/appIcon';

export interface AppIcon {
  /** Rejects when the system refuses the change. */
  setIcon(iconId: AppIconId): Promise<void>;
}
