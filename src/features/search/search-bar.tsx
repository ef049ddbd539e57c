import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/features/common/navigation';
import { IconButton } from '@/ui/button';
import { Input } from '@/ui/text-field';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';

/** Searches start in a pause this long, so that they never queue up behind quick typing. */
const PAUSE_MS = 120;
const LONGEST_QUERY = 500;

export function SearchBar({ onSearch }: { onSearch: (query: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => onSearch(typed)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <View style={styles.bar}>
      <IconButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />
      <View style={styles.field}>
        <Input
          label={t('search.field')}
          placeholder={t('search.field')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_QUERY}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {typed !== '' && (
          <IconButton
            label={t('search.clear')}
            icon={X}
            size={18}
            onPress={() => setTyped('')}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.sm,
    paddingRight: space.page,
  },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: TARGET,
    paddingLeft: space.lg,
    paddingRight: TARGET,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  clear: { position: 'absolute', right: 0 },
}));
