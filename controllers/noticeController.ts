import type { Log } from '@/services/log';
import type { Stores } from '@/stores';
import type { Notice } from '@/stores/noticeStore';

export interface NoticeController {
  showNotice(notice: Notice): void;
  dismissNotice(notice: Notice): void;
  /** Tells the user, and logs the cause. */
  reportFailure(notice: Notice, cause: unknown): void;
}

export function createNoticeController(store: Stores['notice'], log: Log): NoticeController {
  function showNotice(notice: Notice): void {
    const { notices } = store.getState();
    if (!notices.includes(notice)) store.setState({ notices: [...notices, notice] });
  }

  return {
    showNotice,
    dismissNotice(notice) {
      const { notices } = store.getState();
      if (!notices.includes(notice)) return;
      store.setState({ notices: notices.filter((shown) => shown !== notice) });
    },
    reportFailure(notice, cause) {
      log.logError(notice, cause);
      showNotice(notice);
    },
  };
}
