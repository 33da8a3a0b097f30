/** Routes that open as a sheet, and so leave part of the screen behind them in view. */
export const SHEET_ROUTES = ['mixer', 'add-sound', 'timer', 'pro', 'language'];
