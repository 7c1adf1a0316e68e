import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@/features/places';
import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
import { useOpenUrl } from '@/shared/hooks';

import { buildDirectionsUrl, buildPhoneUrl } from '../../services/contactLinks.service';
import type { Park } from '../../types';

interface ActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Call, website, map and directions. An action is absent when the park lists no contact for it. */
export function ParkActions({ place, park }: { place: Place; park: Park }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { phone, website } = park;
  return (
    <View style={styles.row}>
      {phone !== '' && (
        <Action label="Call" icon="phone" onPress={() => openUrl(buildPhoneUrl(phone))} />
      )}
      {website !== '' && <Action label="Website" icon="web" onPress={() => openUrl(website)} />}
      <Action
        label="Map"
        icon="map-outline"
        onPress={() => navigation.navigate('PlaceMap', { placeId: place.id })}
      />
      <Action
        label="Directions"
        icon="directions"
        onPress={() => openUrl(buildDirectionsUrl(place))}
      />
    </View>
  );
}

function Action({ label, icon, onPress }: ActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <View style={styles.disc}>
        <Icon name={icon} color="park" />
      </View>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.parkTint },
}));
