import type { IconName } from '@/shared/components';
import type { RecordData } from '@/shared/sync';

export const RATINGS = [1, 2, 3, 4, 5];
export const RATING_LABELS = ['Tap to rate', 'Poor', 'Fair', 'Good', 'Great', 'Outstanding'];
export const MAX_REVIEW_LENGTH = 2000;

export const REPORT_REASONS: {
  reason: RecordData<'reviewReport'>['reason'];
  label: string;
  icon: IconName;
}[] = [
  { reason: 'spam', label: 'Spam or advertising', icon: 'bullhorn-outline' },
  { reason: 'offensive', label: 'Offensive or abusive', icon: 'message-alert-outline' },
  { reason: 'dangerous', label: 'Dangerous or misleading advice', icon: 'alert-outline' },
  { reason: 'private', label: 'Shows private information', icon: 'eye-off-outline' },
];
