import { type ComponentProps, useState } from 'react';

import type { TimeOfDay } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';

import { createTimeDraft, parseTimeDraft } from './timeDraft';
import type { TimeEditor } from './TimeEditor';

interface TimeForm {
  /** Null while the typed time is invalid. */
  time: TimeOfDay | null;
  editorProps: ComponentProps<typeof TimeEditor>;
  submitTime: () => void;
}

/** The state of a form around `TimeEditor`. `onValidSubmit` receives valid times only. */
export function useTimeForm(
  initialTime: TimeOfDay,
  onValidSubmit: (time: TimeOfDay) => void,
): TimeForm {
  const { uses24HourClock } = useFormatters();
  const [draft, setDraft] = useState(() => createTimeDraft(initialTime, uses24HourClock));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const time = parseTimeDraft(draft);

  function submitTime(): void {
    if (time === null) setWasSubmitted(true);
    else onValidSubmit(time);
  }

  return {
    time,
    submitTime,
    editorProps: { draft, wasSubmitted, onChange: setDraft, onSubmit: submitTime },
  };
}
