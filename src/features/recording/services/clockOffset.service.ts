import type { LocationFix } from '@/shared/services';

/** A smaller difference between a fix's clock and the phone's is left uncorrected. */
export const MAX_CLOCK_SKEW_MS = 60_000;
const MAX_DELIVERY_JITTER_MS = 2000;
const CONFIRMATION_DURATION_MS = 5000;

/**
 * Android can time fixes by satellite, while the phone's clock can be wrong. Such an offset stays
 * constant from batch to batch, unlike the age of a cached fix or of a late batch.
 */
export class ClockOffsetDetector {
  private candidate: { offsetMs: number; firstSeenMs: number } | null = null;

  /** Returns fix time minus phone time: `knownOffsetMs`, unless `batch` confirms another value. */
  detectOffsetMs(batch: LocationFix[], nowMs: number, knownOffsetMs: number): number {
    if (batch.length === 0) return knownOffsetMs;
    const offsetMs = batch.reduce((maxMs, fix) => Math.max(maxMs, fix.timestampMs), 0) - nowMs;
    if (!this.candidate || Math.abs(offsetMs - this.candidate.offsetMs) > MAX_DELIVERY_JITTER_MS)
      this.candidate = { offsetMs, firstSeenMs: nowMs };
    const isConfirmed = nowMs - this.candidate.firstSeenMs >= CONFIRMATION_DURATION_MS;
    const isDifferent = Math.abs(offsetMs - knownOffsetMs) > MAX_CLOCK_SKEW_MS;
    return isConfirmed && isDifferent ? offsetMs : knownOffsetMs;
  }
}
