import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { SignInButton } from '@/features/auth';
import { EmptyState, ErrorState, IconButton, Screen, Skeleton } from '@/shared/components';
import { useLeaveConfirmation } from '@/shared/hooks';
import { buildRecordKey, useRecords, useSession } from '@/shared/sync';

import { type FeatureDetails, FeatureDetailsSheet } from '../components/FeatureDetailsSheet';
import { FeatureList } from '../components/FeatureList';
import { MapEditor } from '../components/MapEditor';
import { MapSettingsSheet } from '../components/MapSettingsSheet';
import { hasEdits, type ShapeDraft } from '../services/shapeDraft.service';
import type { MapFeature, UserMap } from '../types';
import { DISCARD_SHAPE_CONFIRMATION } from '../userMaps.config';

/** One personal map, as a map or as a list. */
export function UserMapScreen({
  route,
}: StaticScreenProps<{ mapId: string; featureId?: string }>): ReactNode {
  const { mapId, featureId } = route.params;
  const isSignedIn = useSession() !== null;
  const maps = useRecords('userMap');
  const features = useRecords('mapFeature', buildRecordKey('userMap', mapId));
  const userMap = maps.data?.find(({ id }) => id === mapId);
  const [isListShown, setIsListShown] = useState(false);
  const [selectedId, setSelectedId] = useState(featureId);
  // The draft and the sheets' records are held here, so that they outlast an expired session.
  const [draft, setDraft] = useState<ShapeDraft | null>(null);
  const [editedFeature, setEditedFeature] = useState<FeatureDetails | null>(null);
  const [editedMap, setEditedMap] = useState<UserMap | null>(null);
  useLeaveConfirmation(draft !== null && hasEdits(draft), DISCARD_SHAPE_CONFIRMATION);

  const handleListSelection = ({ id }: MapFeature): void => {
    setSelectedId(id);
    setIsListShown(false);
  };

  function renderContent(): ReactNode {
    const failedQuery = [maps, features].find(({ isLoadingError }) => isLoadingError);
    if (failedQuery)
      return (
        <ErrorState
          title="Couldn’t open this map"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      );
    if (!maps.data || !features.data) return <Skeleton height={400} borderRadius={0} />;
    if (!isSignedIn)
      return (
        <EmptyState
          title="Sign in to open this map"
          message="Personal maps are private to your account."
          icon="lock-outline"
        >
          <SignInButton />
        </EmptyState>
      );
    if (!userMap)
      return (
        <EmptyState
          title="This map was deleted"
          message="Go back to see your other maps."
          subject="forest"
        />
      );
    if (isListShown) return <FeatureList features={features.data} onSelect={handleListSelection} />;
    return (
      <MapEditor
        mapId={mapId}
        features={features.data}
        selectedId={selectedId}
        draft={draft}
        onSelect={setSelectedId}
        onDraftChange={setDraft}
        onEditDetails={setEditedFeature}
      />
    );
  }

  return (
    <Screen
      title={userMap?.name ?? 'My maps'}
      isScrollable={false}
      headerActions={
        userMap &&
        !draft && (
          <>
            <IconButton
              icon={isListShown ? 'map-outline' : 'format-list-bulleted'}
              label={isListShown ? 'Show map' : 'Show list'}
              isDisabled={!isListShown && !features.data?.length}
              onPress={() => setIsListShown(!isListShown)}
            />
            <IconButton
              icon="cog-outline"
              label="Map settings"
              onPress={() => setEditedMap(userMap)}
            />
          </>
        )
      }
    >
      {renderContent()}
      {editedFeature && (
        <FeatureDetailsSheet feature={editedFeature} onClose={() => setEditedFeature(null)} />
      )}
      {editedMap && <MapSettingsSheet userMap={editedMap} onClose={() => setEditedMap(null)} />}
    </Screen>
  );
}
