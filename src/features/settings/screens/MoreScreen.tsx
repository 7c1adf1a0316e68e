import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_DISPLAY_NAME, SignInButton, useProfile } from '@/features/auth';
import { useActiveShare, useHasUnsentStop } from '@/features/live-share';
import {
  Avatar,
  Badge,
  Card,
  ListGroup,
  ListRow,
  Logo,
  Screen,
  Section,
  Text,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { SyncBadge, useSession } from '@/shared/sync';

import { PreferencesSection } from '../components/PreferencesSection';

/** The More tab. */
export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="More" isTab>
      <AccountCard />
      <Section title="On the trail">
        <ListGroup>
          <LiveShareRow />
          <ListRow
            icon="watch"
            tone="secondary"
            title="GPS devices"
            subtitle="Watches, bike computers and handhelds"
            onPress={() => navigation.navigate('Devices')}
          />
        </ListGroup>
      </Section>
      <PreferencesSection />
      <Section title="About">
        <ListGroup>
          <ListRow
            icon="database-outline"
            tone="park"
            title="Data sources"
            subtitle="Where the facts come from"
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            icon="shield-lock-outline"
            tone="longtrail"
            title="Privacy"
            subtitle="No ads, no tracking, no data sale"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
      </Section>
      <View style={styles.footer}>
        <Logo size={40} />
        <Text variant="label">Tarnway {Constants.expoConfig?.version}</Text>
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          Tarnway is independent, and is not affiliated with or endorsed by any government body.
          Park, permit, weather and wildfire facts come from official sources, which remain the
          authority.
        </Text>
      </View>
    </Screen>
  );
}

function LiveShareRow(): ReactNode {
  const navigation = useNavigation();
  const share = useActiveShare();
  const hasUnsentStop = useHasUnsentStop();
  const inactiveSubtitle = hasUnsentStop
    ? 'Still shared until this phone syncs'
    : 'Share your route and return time';
  return (
    <ListRow
      icon="access-point"
      tone={hasUnsentStop ? 'caution' : 'primary'}
      title="Follow my hike"
      subtitle={share?.title ?? inactiveSubtitle}
      trailing={
        share &&
        (share.isPending ? <SyncBadge record={share} /> : <Badge label="Sharing" tone="primary" />)
      }
      onPress={() => navigation.navigate('LiveShare')}
    />
  );
}

function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const name = useProfile()?.displayName || DEFAULT_DISPLAY_NAME;
  if (session)
    return (
      <ListGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={session.email}
          onPress={() => navigation.navigate('Account')}
        />
      </ListGroup>
    );
  return (
    <Card style={styles.invitation}>
      <Text color="textSecondary">
        Sign in for bookmarks, your own maps, reviews, campsite alerts and live sharing.
      </Text>
      <SignInButton isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.md },
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  notice: { textAlign: 'center' },
});
