import { SCENES } from '@/data/catalog';
import { type CommandParameters, parseCommand } from '@/domain/command';

import type { ControllerContext } from './context';
import type { WakeController } from './dawn/wakeController';
import type { PlaybackController } from './playbackController';
import type { TimerController } from './timerController';

interface CommandTargets {
  playback: PlaybackController;
  timer: TimerController;
  wake: WakeController;
}

/** The one handler behind widgets, voice intents, launcher shortcuts and links. */
export function runCommand(
  { stores, notices }: ControllerContext,
  { playback, timer, wake }: CommandTargets,
  parameters: CommandParameters,
): void {
  const command = parseCommand(parameters, SCENES);
  if ('refusal' in command) return notices.showNotice(command.refusal);

  switch (command.type) {
    case 'play':
      return playback.playUnlocked();
    case 'scene':
      return playback.playSelection({ layers: command.scene.layers, sourceId: command.scene.id });
    case 'timer':
      return timer.startTimer({ ...stores.timer.getState(), durationMin: command.durationMin });
    case 'stop':
      playback.pause();
      timer.cancelTimer();
      wake.stopAlarm();
  }
}
