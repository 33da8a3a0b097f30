import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask } from './androidWidgets';

/**
 * Call at module load: Android runs the task with no activity and no React root. iOS never runs
 * it, because its widget is the SwiftUI extension in targets/widget.
 */
export function registerWidgets(): void {
  registerWidgetTaskHandler(handleWidgetTask);
}
