import type { SkyPalette } from '@/domain/skyPalette';

/** Everything that a home-screen widget draws. All text is already translated. */
export interface WidgetSnapshot {
  title: string;
  subtitle: string;
  playLabel: string;
  palette: SkyPalette;
}

/** All text is already translated. */
export interface Countdown {
  startedAtMs: number;
  endsAtMs: number;
  /** "Sleep timer". It also names the Android notification channel. */
  title: string;
  /** What happens at the end, and when: "Fades out at 11:27 pm". */
  subtitle: string;
}

/** What the system shows outside the app. Its buttons open the links of `domain/command.ts`. */
export interface Surfaces {
  updateWidget(snapshot: WidgetSnapshot): Promise<void>;
  /** Replaces any countdown that is showing. The system removes it at `endsAtMs`. */
  startCountdown(countdown: Countdown): Promise<void>;
  /** Also removes a countdown left by an earlier process. Does nothing when none is showing. */
  endCountdown(): Promise<void>;
}
