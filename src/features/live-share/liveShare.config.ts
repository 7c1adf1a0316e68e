import type { CheckIn, LiveShare, MessengerKind } from './types';

export const MAX_MESSAGE_LENGTH = 140;
export const QUICK_MESSAGES = ['All good', 'At the top', 'Heading back', 'Running late'];
export const UNSENT_CHANGE_MESSAGE =
  'It will be sent when you have signal and Tarnway is open or recording.';

export const MESSENGERS: Record<MessengerKind, { name: string; fieldLabel: string; hint: string }> =
  {
    inreach: {
      name: 'Garmin inReach',
      fieldLabel: 'MapShare name',
      hint: 'The last part of your share.garmin.com address.',
    },
    spot: {
      name: 'SPOT',
      fieldLabel: 'Feed ID',
      hint: 'The ID of the XML feed in your SPOT account.',
    },
  };

export const MESSENGER_STATUS_TEXT: Record<LiveShare['messengerStatus'], string> = {
  unchecked: 'Not checked yet',
  receiving: 'Connected. We check it every few minutes.',
  no_messages: 'No messages yet. Send one to test that the feed is right.',
  inaccessible: 'We can’t open this feed. It may be misspelled or have a password.',
  check_failed: 'Couldn’t check it. We’ll keep trying.',
};

export const CHECK_IN_LABELS: Record<CheckIn['kind'], string> = {
  check_in: 'Checked in',
  track_point: 'Position update',
  sos: 'SOS',
  sos_ended: 'No longer in SOS mode',
  help: 'Asked for help',
  help_canceled: 'Canceled the help request',
};
