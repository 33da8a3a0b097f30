import type { AccessibilityProps } from 'react-native';

/**
 * Props that run `onActivate` on a screen reader's double tap, in place of a press. VoiceOver
 * reports it as `onAccessibilityTap`, and TalkBack as the `activate` action.
 */
export function createActivationProps(label: string, onActivate: () => void): AccessibilityProps {
  return {
    'aria-label': label,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
