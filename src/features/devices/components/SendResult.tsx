import type { ReactNode } from 'react';

import { type IconName, Notice, Text } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/format';
import { useUnits } from '@/shared/units';

import type { SendOutcome } from '../services/courseDelivery.service';

const MAX_ACCEPTABLE_DEVIATION_M = 30;

function describeOutcome({ status, device }: SendOutcome): {
  icon: IconName;
  title: string;
  message: string;
} {
  if (status === 'sent')
    return {
      icon: 'check-circle',
      title: `Sent to ${device.name}`,
      message: 'Check that the course is on the device before you go.',
    };
  if (status === 'queued')
    return {
      icon: 'clock-outline',
      title: `Queued for ${device.name}`,
      message:
        'Its sync service can’t be reached. The course is saved, and goes out when Tarnway is open with a connection.',
    };
  return {
    icon: 'export-variant',
    title: 'Handed over as a GPX file',
    message: `If you chose the app for ${device.name}, finish the import there, then check the device. Tarnway can’t see whether the course arrived.`,
  };
}

/** What happened to a course, and how closely it follows the route. */
export function SendResult({ outcome }: { outcome: SendOutcome }): ReactNode {
  const { formatHeight, formatShortDistance } = useUnits();
  const { pointCount, waypointCount, maxDeviationM } = outcome.course;
  return (
    <>
      <Notice
        {...describeOutcome(outcome)}
        tone={outcome.status === 'sent' ? 'primary' : 'secondary'}
      />
      {maxDeviationM > MAX_ACCEPTABLE_DEVIATION_M && (
        <Notice
          icon="alert"
          tone="caution"
          title={`Up to ${formatShortDistance(maxDeviationM)} off the real route`}
          message="The route has more turns than this device holds. Send a shorter section for an accurate line."
        />
      )}
      <Text variant="detail" color="textSecondary">
        {joinDetails(
          formatCount(pointCount, 'point'),
          waypointCount > 0 && formatCount(waypointCount, 'waypoint'),
          maxDeviationM > 0
            ? `Within ${formatHeight(Math.ceil(maxDeviationM))} of the route`
            : 'Full detail',
        )}
      </Text>
    </>
  );
}
