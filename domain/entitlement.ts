import { DAY_MS, getNextNoonMs } from './time';

const TRIAL_DURATION_MS = 7 * DAY_MS;

/** All times are ISO strings. */
export interface Entitlement {
  status: 'free' | 'trial' | 'pro';
  trialStartedAt: string | null;
  trialUsed: boolean;
  purchaseVerifiedAt: string | null;
  /** The sum of the clock's forward steps during the trial. Setting the clock back adds nothing. */
  trialElapsedMs: number;
  lastObservedAt: string | null;
  /** After Pro access is lost, what is already running continues until this time. */
  graceEndsAt: string | null;
}

export function isUnlocked(entitlement: Entitlement): boolean {
  return entitlement.status !== 'free';
}

export function canStartTrial(entitlement: Entitlement): boolean {
  return entitlement.status === 'free' && !entitlement.trialUsed;
}

export function startTrial(entitlement: Entitlement, nowMs: number): Entitlement {
  if (!canStartTrial(entitlement)) return entitlement;
  const now = new Date(nowMs).toISOString();
  return {
    ...entitlement,
    status: 'trial',
    trialUsed: true,
    trialStartedAt: now,
    lastObservedAt: now,
    graceEndsAt: null,
  };
}

/** The device time at which a running trial ends, else null. */
export function getTrialEndMs(entitlement: Entitlement): number | null {
  const { status, trialStartedAt, lastObservedAt, trialElapsedMs } = entitlement;
  if (status !== 'trial' || trialStartedAt === null || lastObservedAt === null) return null;
  const startMs = Math.min(Date.parse(trialStartedAt), Date.parse(lastObservedAt) - trialElapsedMs);
  return startMs + TRIAL_DURATION_MS;
}

/** The time until which a Pro feature that is already running or scheduled may continue. */
export function getAccessEndMs(entitlement: Entitlement): number {
  if (entitlement.status === 'pro') return Infinity;
  const trialEndMs = getTrialEndMs(entitlement);
  if (trialEndMs !== null) return getNextNoonMs(trialEndMs);
  return entitlement.graceEndsAt === null ? -Infinity : Date.parse(entitlement.graceEndsAt);
}

/** True while unlocked, and during the grace period that follows. */
export function hasRunningAccess(entitlement: Entitlement): boolean {
  return isUnlocked(entitlement) || entitlement.graceEndsAt !== null;
}

/** Counts trial time, and ends the trial and the grace period when they are due. */
export function advanceEntitlement(entitlement: Entitlement, nowMs: number): Entitlement {
  const trialEndMs = getTrialEndMs(entitlement);
  if (trialEndMs === null || entitlement.lastObservedAt === null) {
    return expireGrace(entitlement, nowMs);
  }
  if (nowMs >= trialEndMs) return expireGrace(downgrade(entitlement, trialEndMs), nowMs);

  const stepMs = Math.max(0, nowMs - Date.parse(entitlement.lastObservedAt));
  return {
    ...entitlement,
    trialElapsedMs: entitlement.trialElapsedMs + stepMs,
    lastObservedAt: new Date(nowMs).toISOString(),
  };
}

/** Ends the trial when a date signed by the store is past its deadline. */
export function applyReceiptDates(
  entitlement: Entitlement,
  datesMs: number[],
  nowMs: number,
): Entitlement {
  if (entitlement.status !== 'trial' || entitlement.trialStartedAt === null) return entitlement;
  const deadlineMs = Date.parse(entitlement.trialStartedAt) + TRIAL_DURATION_MS;
  const hasExpired = datesMs.some((dateMs) => dateMs >= deadlineMs);
  return hasExpired ? downgrade(entitlement, nowMs) : entitlement;
}

export function grantPro(entitlement: Entitlement, nowMs: number): Entitlement {
  if (entitlement.status === 'pro') return entitlement;
  const purchaseVerifiedAt = new Date(nowMs).toISOString();
  return { ...entitlement, status: 'pro', purchaseVerifiedAt, graceEndsAt: null };
}

/** Applies the store's explicit answer that Pro is not owned, as after a refund. */
export function revokePro(entitlement: Entitlement, nowMs: number): Entitlement {
  if (entitlement.status !== 'pro') return entitlement;
  return { ...downgrade(entitlement, nowMs), purchaseVerifiedAt: null };
}

function downgrade(entitlement: Entitlement, atMs: number): Entitlement {
  const graceEndsAt = new Date(getNextNoonMs(atMs)).toISOString();
  return { ...entitlement, status: 'free', graceEndsAt };
}

function expireGrace(entitlement: Entitlement, nowMs: number): Entitlement {
  if (entitlement.graceEndsAt === null) return entitlement;
  const remainingMs = Date.parse(entitlement.graceEndsAt) - nowMs;
  // The next noon is about a day away at most. Twice that means that the clock was set back.
  const isInGrace = remainingMs > 0 && remainingMs < 2 * DAY_MS;
  return isInGrace ? entitlement : { ...entitlement, graceEndsAt: null };
}
