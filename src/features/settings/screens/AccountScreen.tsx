import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DEFAULT_DISPLAY_NAME, DisplayNameSheet, useProfile } from '@/features/auth';
import { ListGroup, ListRow, Screen, Section } from '@/shared/components';
import { useRecords, useSession, useSyncStatus } from '@/shared/sync';

import { ExportRow } from '../components/ExportRow';
import { SessionActions } from '../components/SessionActions';
import { SignedOutPage } from '../components/SignedOutPage';
import { countExportParts } from '../services/accountExport.service';

/** The account's name and data, and the ways to leave it. */
export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const profile = useProfile();
  const { label, icon, tone } = useSyncStatus();
  const partCount = countExportParts(useRecords('photo').data?.length ?? 0);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  if (!session) return <SignedOutPage title="Account" />;
  return (
    <Screen title="Account">
      <ListGroup>
        <ListRow
          icon="account-outline"
          title="Display name"
          subtitle={profile?.displayName || DEFAULT_DISPLAY_NAME}
          onPress={() => setIsNameSheetOpen(true)}
        />
        <ListRow icon="email-outline" title="Email" subtitle={session.email} />
      </ListGroup>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon={icon}
            tone={tone}
            title="Sync"
            subtitle={label}
            onPress={() => navigation.navigate('Sync')}
          />
          {Array.from({ length: partCount }, (_, index) => (
            <ExportRow key={index} part={index + 1} partCount={partCount} />
          ))}
        </ListGroup>
      </Section>
      <SessionActions session={session} />
      {isNameSheetOpen && <DisplayNameSheet onClose={() => setIsNameSheetOpen(false)} />}
    </Screen>
  );
}
