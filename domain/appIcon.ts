export const APP_ICON_IDS = ['crescent', 'ocean', 'harvest', 'aurora', 'campfire'] as const;
export type AppIconId = (typeof APP_ICON_IDS)[number];

export const DEFAULT_APP_ICON_ID: AppIconId = 'crescent';
