import { useState } from 'react';

import type { Mood } from '@/domain/mood';
import { searchTerms } from '@/domain/search-text';
import { Screen } from '@/ui/screen';

import { MoodFilter } from './mood-filter';
import { SearchBar } from './search-bar';
import { SearchResults } from './search-results';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [moods, setMoods] = useState<readonly Mood[]>([]);
  return (
    <Screen layout="fixed" header={<SearchBar onSearch={setQuery} />}>
      <MoodFilter chosen={moods} onChange={setMoods} />
      <SearchResults terms={searchTerms(query)} moods={moods} />
    </Screen>
  );
}
