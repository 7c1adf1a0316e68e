import { useLinkTo } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useAccountUnits } from '@/features/settings';
import { useToast } from '@/shared/components';
import { type NotifierMessage, useServices } from '@/shared/services';
import { getSyncStore, RESOURCES, useSession } from '@/shared/sync';

/** Applies the account's units, and shows its messages and refused changes as toasts. */
export function AccountListeners(): ReactNode {
  const services = useServices();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const sessionToken = useSession()?.token;
  useAccountUnits();

  const showMessage = useEffectEvent(({ text, path }: NotifierMessage) =>
    showToast({ message: text, action: { label: 'View', onPress: () => linkTo(path) } }),
  );
  useEffect(() => services.notifier.onMessage((message) => showMessage(message)), [services]);
  useEffect(
    () => (sessionToken ? services.notifier.register(sessionToken) : undefined),
    [services, sessionToken],
  );
  useEffect(
    () =>
      getSyncStore(services).subscribe(({ lastSentEntry: entry }, previous) => {
        if (entry?.rejection && entry !== previous.lastSentEntry)
          showMessage({
            text: `${RESOURCES[entry.kind].label} not synced. ${entry.rejection}`,
            path: '/sync',
          });
      }),
    [services],
  );

  return null;
}
