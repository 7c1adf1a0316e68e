import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterBar, type PlaceKind } from '@/features/places';
import { createThemedStyles, spacing } from '@/shared/design';
import { useDebouncedValue } from '@/shared/hooks';

import { KindTabs } from '../components/KindTabs';
import { ResultList } from '../components/ResultList';
import { SearchField } from '../components/SearchField';
import { useSearchOrigin } from '../hooks/useSearchOrigin';

const TYPING_DELAY_MS = 180;

/** Each navigation with `shouldFocus` puts the cursor in the field. */
type SearchScreenProps = StaticScreenProps<{ shouldFocus?: boolean } | undefined>;

/** The Search tab: text, kind, filters and results. */
export function SearchScreen({ route: { params } }: SearchScreenProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [kind, setKind] = useState<PlaceKind>('trail');
  const queryText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const origin = useSearchOrigin();

  useEffect(() => {
    if (params?.shouldFocus) inputRef.current?.focus();
  }, [params]);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
        <SearchField ref={inputRef} value={text} onChange={setText} />
        <KindTabs selectedKind={kind} onSelect={setKind} />
      </View>
      {(kind === 'trail' || kind === 'campground') && (
        <FilterBar kind={kind} queryText={queryText} />
      )}
      <ResultList
        key={kind}
        kind={kind}
        queryText={queryText}
        origin={origin}
        onKindChange={setKind}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
