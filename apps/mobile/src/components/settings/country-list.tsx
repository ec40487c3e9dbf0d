import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { searchCountries } from '../../services/country-search';
import { Divider, EmptyState, IconCircle, ListRow, TextField } from '../ui';

interface CountryListProps {
  selectedCode: string | null;
  onSelect(code: string): void;
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

export function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const countries = searchCountries(query, selectedCode);

  return (
    <View style={styles.container}>
      <TextField
        label="Search countries"
        placeholder="Country name"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        key={query}
        data={countries}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No country found"
            message="Check the spelling, or try its English name."
          />
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === countries.length - 1 && styles.lastRow,
              { backgroundColor: colors.card },
            ]}
          >
            {index > 0 && <Divider />}
            <ListRow
              title={item.name}
              label={item.name}
              leading={
                <IconCircle
                  text={getFlagEmoji(item.code)}
                  tone={item.code === selectedCode ? 'accent' : 'neutral'}
                />
              }
              isSelected={item.code === selectedCode}
              onPress={() => onSelect(item.code)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
