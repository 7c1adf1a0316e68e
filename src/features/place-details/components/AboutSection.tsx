import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { Card, Section } from '@/shared/components';
import { spacing } from '@/shared/design';

import { ExpandableText } from './ExpandableText';

/** The agency's description. It is absent when there is none. */
export function AboutSection({ place }: { place: Place }): ReactNode {
  if (place.description === '') return null;
  return (
    <Section title="About">
      <Card style={styles.card}>
        <ExpandableText text={place.description} />
        <SourceCaption source={findFactSource(place, 'description')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
